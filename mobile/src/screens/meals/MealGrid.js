import { MEALS } from '@porchlight/common/meals';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Icon from '../../components/Icon.js';
import PressableArea from '../../components/PressableArea.js';
import Section from '../../components/Section.js';
import Typography from '../../components/Typography.js';
import { usePalette, useTextScale } from '../../hooks/useAppearance.js';
import { formatDate, formatRelativeDate } from '../../i18n/formatDates.js';
import { applyOpacity, RADII, SPACING } from '../../theme/index.js';
import { describeSlot, MEAL_ICON_NAMES } from './describeSlot.js';

const MEAL_TONES = { breakfast: 'warning', lunch: 'success', dinner: 'accent' };

/** The window width, divided by the text scale, below which three columns would break words. */
const MIN_COLUMN_LAYOUT_WIDTH = 320;

function MealCell({ slot, canEdit, isFullWidth, onPress }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { dish, meal } = slot;
  const toneColor = palette[MEAL_TONES[meal]];
  const colors = dish
    ? { backgroundColor: applyOpacity(toneColor, 0.13), borderColor: applyOpacity(toneColor, 0.3) }
    : { borderColor: palette.border, borderStyle: 'dashed' };
  return (
    <PressableArea
      aria-label={t('meals.slotWithDish', { slot: describeSlot(slot, 'long'), dish: dish ?? t('meals.notPlanned') })}
      disabled={!dish && !canEdit}
      onPress={() => onPress(slot)}
      style={[styles.cell, isFullWidth ? styles.fullWidthCell : styles.columnCell, colors]}
    >
      {isFullWidth && <Icon name={MEAL_ICON_NAMES[meal]} tone={MEAL_TONES[meal]} />}
      {(isFullWidth || Boolean(dish)) && (
        <Typography
          variant="chip"
          tone={dish ? 'text' : 'muted'}
          align={isFullWidth ? undefined : 'center'}
          numberOfLines={3}
          style={styles.dish}
        >
          {dish ?? t(`meal.${meal}`)}
        </Typography>
      )}
      {!dish && canEdit && <Icon name="add" size={18} tone="muted" />}
    </PressableArea>
  );
}

function DayLabel({ date, isToday }) {
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.dayLabel, isToday && { backgroundColor: palette.accentFill }]}>
      <Typography variant="label" tone={isToday ? 'onFill' : 'muted'} maxScale={1.15}>
        {formatDate(date, 'shortWeekday')}
      </Typography>
      <Typography variant="cardTitle" tone={isToday ? 'onFill' : 'text'} maxScale={1.3}>
        {Number(date.slice(-2))}
      </Typography>
    </View>
  );
}

function ColumnHeaders() {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.row}>
      <View style={styles.dayLabel} />
      {MEALS.map((meal) => (
        <Typography key={meal} variant="label" tone="muted" align="center" style={styles.dish}>
          {t(`meal.${meal}`)}
        </Typography>
      ))}
    </View>
  );
}

/** A row for each day and a column for each meal. With large text, each day's meals are stacked instead. */
export default function MealGrid({ days, today, canEdit, onPressSlot }) {
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / (fontScale * useTextScale()) < MIN_COLUMN_LAYOUT_WIDTH;
  const renderCell = (slot) => (
    <MealCell key={slot.meal} slot={slot} canEdit={canEdit} isFullWidth={isStacked} onPress={onPressSlot} />
  );

  if (isStacked) {
    return (
      <View style={styles.stack}>
        {days.map(({ date, slots }) => (
          <Section key={date} title={formatRelativeDate(date, today)}>
            {slots.map(renderCell)}
          </Section>
        ))}
      </View>
    );
  }
  return (
    <View style={styles.grid}>
      <ColumnHeaders />
      {days.map(({ date, slots }) => (
        <View key={date} style={styles.row}>
          <DayLabel date={date} isToday={date === today} />
          {slots.map(renderCell)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.lg, paddingTop: SPACING.sm },
  grid: { gap: 6 },
  row: { flexDirection: 'row', gap: 6 },
  dayLabel: { width: 42, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.md },
  cell: { minHeight: 58, flexDirection: 'row', alignItems: 'center', borderRadius: RADII.md, borderWidth: 1 },
  columnCell: { flex: 1, justifyContent: 'center', padding: SPACING.xs },
  fullWidthCell: { gap: SPACING.md, padding: SPACING.md },
  dish: { flex: 1 },
});
