import { getWeekRange } from '@porchlight/common/calendar';
import { addDaysToDate } from '@porchlight/common/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Chip from '../../components/forms/Chip.js';
import Icon from '../../components/Icon.js';
import IconButton from '../../components/IconButton.js';
import PressableArea from '../../components/PressableArea.js';
import Typography from '../../components/Typography.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { formatDate } from '../../i18n/formatDates.js';
import { getDeviceSettings } from '../../i18n/index.js';
import { SIZES, SPACING } from '../../theme/index.js';
import { capitalizeText, formatRange } from './describeEvents.js';
import GoToDateSheet from './GoToDateSheet.js';

function describeWeek(date, today) {
  const { startDate } = getWeekRange(date, getDeviceSettings().firstWeekdayIndex);
  const lastDate = addDaysToDate(startDate, 6);
  const isThisYear = lastDate.slice(0, 4) === today.slice(0, 4);
  return formatRange(
    formatDate(startDate, 'dayAndMonth'),
    formatDate(lastDate, isThisYear ? 'dayAndMonth' : 'shortWithYear'),
  );
}

/** `unit` is 'week' or 'month'. */
export default function PeriodBar({ unit, selectedDate, today, onSelectDate, onStep }) {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const period =
    unit === 'week' ? describeWeek(selectedDate, today) : capitalizeText(formatDate(selectedDate, 'monthAndYear'));
  return (
    <View style={styles.bar}>
      <PressableArea
        aria-label={t('calendar.goToDateFrom', { period })}
        onPress={() => openSheet(GoToDateSheet, { initialDate: selectedDate, onSelectDate })}
        style={styles.titleButton}
      >
        <Typography aria-live="polite" variant="heading" maxScale={1.15} style={styles.title}>
          {period}
        </Typography>
        <Icon name="caret-down" size={12} tone="muted" />
      </PressableArea>
      <Chip label={t('date.today')} onPress={() => onSelectDate(today)} />
      <IconButton iconName="chevron-back" label={t(`calendar.previous.${unit}`)} onPress={() => onStep(-1)} />
      <IconButton iconName="chevron-forward" label={t(`calendar.next.${unit}`)} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
  titleButton: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingRight: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
