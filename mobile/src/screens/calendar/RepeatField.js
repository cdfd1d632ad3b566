import {
  createEventRepeat,
  getRepeatDayPattern,
  getRepeatWeekdays,
  listDayPatterns,
  RULE_FREQUENCIES,
} from '@porchlight/common/calendar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ChipField from '../../components/forms/ChipField.js';
import DateTimeField from '../../components/forms/DateTimeField.js';
import FieldFrame from '../../components/forms/FieldFrame.js';
import RadioListField from '../../components/forms/RadioListField.js';
import TextField from '../../components/forms/TextField.js';
import Typography from '../../components/Typography.js';
import { usePalette } from '../../hooks/useAppearance.js';
import { formatDate } from '../../i18n/formatDates.js';
import { SPACING } from '../../theme/index.js';
import { capitalizeText } from './describeEvents.js';
import { describeDayPattern, listWeekdays } from './describeRepeats.js';

const END_MODES = ['never', 'until', 'count'];

function PatternFields({ repeat, date, onChange }) {
  const { t } = useTranslation();
  const { frequency, interval } = repeat;
  const dayPatterns = ['MONTHLY', 'YEARLY'].includes(frequency) ? listDayPatterns(frequency, date) : [];
  return (
    <>
      <TextField
        label={t('calendar.repeat.interval')}
        inputMode="numeric"
        selectTextOnFocus
        value={interval}
        onChange={(text) => onChange({ interval: text })}
        trailing={
          <Typography tone="muted" style={styles.unit}>
            {t(`calendar.repeat.unit.${frequency}`, { count: Number(interval) || 0 })}
          </Typography>
        }
      />
      {frequency === 'WEEKLY' && (
        <ChipField
          label={t('calendar.repeat.weekdays')}
          isMultiple
          options={listWeekdays(date).map((weekday) => ({
            value: weekday.index,
            label: formatDate(weekday.date, 'shortWeekday'),
            'aria-label': formatDate(weekday.date, 'weekday'),
          }))}
          value={getRepeatWeekdays(repeat, date)}
          onChange={(weekdays) => onChange({ weekdays, startWeekday: null })}
        />
      )}
      {dayPatterns.length > 1 && (
        <RadioListField
          label={t('calendar.repeat.dayPattern')}
          options={dayPatterns.map((value) => ({
            value,
            label: capitalizeText(describeDayPattern(value, date)),
          }))}
          value={getRepeatDayPattern(repeat, date)}
          onChange={(dayPattern) => onChange({ dayPattern })}
        />
      )}
    </>
  );
}

function EndFields({ repeat, date, onChange }) {
  const { t } = useTranslation();
  const { endMode, untilDate, count } = repeat;
  return (
    <>
      <ChipField
        label={t('calendar.repeat.ends')}
        options={END_MODES.map((value) => ({ value, label: t(`calendar.repeat.end.${value}`) }))}
        value={endMode}
        onChange={(value) =>
          onChange({ endMode: value, untilDate: untilDate < date ? createEventRepeat(date).untilDate : untilDate })
        }
      />
      {endMode === 'until' && (
        <DateTimeField
          mode="date"
          label={t('calendar.repeat.untilDate')}
          value={untilDate}
          onChange={(value) => onChange({ untilDate: value })}
        />
      )}
      {endMode === 'count' && (
        <TextField
          label={t('calendar.repeat.count')}
          inputMode="numeric"
          selectTextOnFocus
          value={count}
          onChange={(text) => onChange({ count: text })}
        />
      )}
    </>
  );
}

/** `value` is a repeat (see createEventRepeat) relative to `date`; `summary` describes it once it is valid. */
export default function RepeatField({ value, onChange, date, summary, errorMessage }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const frequencies = [null, ...RULE_FREQUENCIES, ...(value.customParts ? ['CUSTOM'] : [])];
  const changeRepeat = (changedValues) => onChange({ ...value, ...changedValues });
  return (
    <FieldFrame isLabelHidden errorMessage={errorMessage}>
      <ChipField
        label={t('calendar.repeat')}
        options={frequencies.map((frequency) => ({
          value: frequency,
          label: t(`calendar.frequency.${frequency ?? 'NONE'}`),
        }))}
        value={value.frequency}
        onChange={(frequency) => changeRepeat({ frequency })}
      />
      {value.frequency && (
        <View style={[styles.details, { borderColor: palette.accentBorder }]}>
          {value.frequency !== 'CUSTOM' && <PatternFields repeat={value} date={date} onChange={changeRepeat} />}
          <EndFields repeat={value} date={date} onChange={changeRepeat} />
          {Boolean(summary) && (
            <Typography aria-live="polite" variant="bodyStrong" tone="accent">
              {summary}
            </Typography>
          )}
        </View>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.md, paddingLeft: SPACING.md, borderLeftWidth: 2 },
  unit: { paddingRight: SPACING.md },
});
