import { getMealSlot } from '@porchlight/common/meals';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import Notice from '../../components/Notice.js';
import Sheet from '../../components/overlays/Sheet.js';
import { useCloseSheet, useOverlays } from '../../hooks/useOverlays.js';
import MealSheet from './MealSheet.js';
import SlotPicker from './SlotPicker.js';
import { useMealPlan } from './useMealPlan.js';

/** The first step of adding a meal from outside the grid. */
export default function ChooseSlotSheet() {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const { openSheet } = useOverlays();
  const { slotsById, loadState, today } = useMealPlan();
  const [slotKey, setSlotKey] = useState({ date: today, meal: 'dinner' });
  const slot = getMealSlot(slotsById, slotKey);

  function handleContinue() {
    closeSheet();
    openSheet(MealSheet, { slot });
  }

  return (
    <Sheet
      title={t('meals.planMeal')}
      footer={<Button label={t('action.continue')} isBusy={loadState === 'loading'} onPress={handleContinue} />}
    >
      <SlotPicker value={slotKey} onChange={setSlotKey} />
      {Boolean(slot.dish) && <Notice message={t('meals.alreadyPlanned', { dish: slot.dish })} />}
    </Sheet>
  );
}
