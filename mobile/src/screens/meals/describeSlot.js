import { formatDate } from '../../i18n/formatDates.js';
import { i18n } from '../../i18n/index.js';

export const MEAL_ICON_NAMES = { breakfast: 'cafe', lunch: 'sunny', dinner: 'moon' };

/** Returns text such as "Dinner, Mon 5 Oct". */
export function describeSlot({ date, meal }, dateStyle = 'short') {
  return i18n.t('meals.slot', { meal: i18n.t(`meal.${meal}`), date: formatDate(date, dateStyle) });
}
