import { getMealSlot } from '@porchlight/common/meals';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import Notice from '../../components/Notice.js';
import Sheet from '../../components/overlays/Sheet.js';
import { useAction } from '../../hooks/useAction.js';
import { useCloseSheet, useOverlays, useValueBeforeClosing } from '../../hooks/useOverlays.js';
import { useSession } from '../../hooks/useSession.js';
import { swapMeals } from '../../store/meals.js';
import { describeSlot } from './describeSlot.js';
import SlotPicker from './SlotPicker.js';
import { useMealPlan } from './useMealPlan.js';

export default function MoveMealSheet({ slot }) {
  const { t } = useTranslation();
  const session = useSession();
  const closeSheet = useCloseSheet();
  const { showUndoToast } = useOverlays();
  const { spaceId, slotsById } = useMealPlan();
  const [targetKey, setTargetKey] = useState({ date: slot.date, meal: slot.meal });
  const target = getMealSlot(useValueBeforeClosing(slotsById), targetKey);
  const isSameSlot = target.id === slot.id;
  const [moveMeal] = useAction(() => {
    const swapSlots = () => swapMeals(session, spaceId, slot, target);
    swapSlots();
    showUndoToast(t('meals.moved', { slot: describeSlot(target) }), swapSlots);
    closeSheet();
  });

  return (
    <Sheet
      title={t('meals.moveTitle', { dish: slot.dish })}
      footer={<Button label={t('meals.move')} isDisabled={isSameSlot} onPress={moveMeal} />}
    >
      <SlotPicker value={targetKey} onChange={setTargetKey} />
      {!isSameSlot && Boolean(target.dish) && <Notice message={t('meals.swapNotice', { dish: target.dish })} />}
    </Sheet>
  );
}
