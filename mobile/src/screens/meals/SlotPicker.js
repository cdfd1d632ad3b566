import { MEALS } from '@porchlight/common/meals';
import { useTranslation } from 'react-i18next';
import ChipField from '../../components/forms/ChipField.js';
import DateTimeField from '../../components/forms/DateTimeField.js';
import { MEAL_ICON_NAMES } from './describeSlot.js';

/** `value` is `{ date, meal }`. */
export default function SlotPicker({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <>
      <DateTimeField
        mode="date"
        label={t('meals.day')}
        value={value.date}
        onChange={(date) => onChange({ ...value, date })}
      />
      <ChipField
        label={t('meals.meal')}
        options={MEALS.map((meal) => ({ value: meal, label: t(`meal.${meal}`), iconName: MEAL_ICON_NAMES[meal] }))}
        value={value.meal}
        onChange={(meal) => onChange({ ...value, meal })}
      />
    </>
  );
}
