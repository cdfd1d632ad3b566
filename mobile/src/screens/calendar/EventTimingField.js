import { moveTimingStart } from '@porchlight/common/calendar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DateTimeField from '../../components/forms/DateTimeField.js';
import FieldFrame from '../../components/forms/FieldFrame.js';
import SwitchRow from '../../components/SwitchRow.js';
import { useTextScale } from '../../hooks/useAppearance.js';
import { SIZES, SPACING } from '../../theme/index.js';

function LocalTimeRow({ dateLabel, timeLabel, allDay, value, onChange }) {
  const textScale = useTextScale();
  const [date, time] = value.split('T');
  return (
    <View style={styles.row}>
      <DateTimeField
        mode="date"
        label={dateLabel}
        value={date}
        onChange={(newDate) => onChange(`${newDate}T${time}`)}
        style={[styles.field, { flexBasis: 156 * textScale }]}
      />
      {!allDay && (
        <DateTimeField
          mode="time"
          label={timeLabel}
          value={time}
          onChange={(newTime) => onChange(`${date}T${newTime}`)}
          style={[styles.field, { flexBasis: 132 * textScale }]}
        />
      )}
    </View>
  );
}

/** `value` comes from createEventTiming. Validate it with eventTimingSchema and save it with buildEventTimeFields. */
export default function EventTimingField({ value, onChange, hint, errorMessage }) {
  const { t } = useTranslation();
  const { allDay, start, end } = value;
  return (
    <FieldFrame isLabelHidden hint={hint} errorMessage={errorMessage}>
      <SwitchRow
        label={t('calendar.allDay')}
        value={allDay}
        onChange={(isOn) => onChange({ ...value, allDay: isOn })}
        style={styles.switch}
      />
      <LocalTimeRow
        dateLabel={t('calendar.startDate')}
        timeLabel={t('calendar.startTime')}
        allDay={allDay}
        value={start}
        onChange={(newStart) => onChange(moveTimingStart(value, newStart))}
      />
      <LocalTimeRow
        dateLabel={t('calendar.endDate')}
        timeLabel={t('calendar.endTime')}
        allDay={allDay}
        value={end}
        onChange={(newEnd) => onChange({ ...value, end: newEnd })}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  switch: { minHeight: SIZES.touchTarget, paddingVertical: 0 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingBottom: SPACING.xs },
  field: { flexGrow: 1, flexShrink: 1 },
});
