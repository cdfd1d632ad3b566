import { getMealPlanDays, MEAL_PLAN_DAY_COUNT } from '@porchlight/common/meals';
import { addDaysToDate, getWeekStartDate } from '@porchlight/common/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../components/Button.js';
import Divider from '../../components/Divider.js';
import ScreenLayout from '../../components/layout/ScreenLayout.js';
import ScreenScrollView from '../../components/layout/ScreenScrollView.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useQuickAddRequest } from '../../hooks/useQuickAddRequest.js';
import { useServices } from '../../hooks/useRuntime.js';
import { useSession } from '../../hooks/useSession.js';
import { copyPreviousWeek } from '../../store/meals.js';
import { SPACING } from '../../theme/index.js';
import ChooseSlotSheet from './ChooseSlotSheet.js';
import IngredientPreviewSheet from './IngredientPreviewSheet.js';
import MealGrid from './MealGrid.js';
import MealSheet from './MealSheet.js';
import { useMealPlan } from './useMealPlan.js';
import WeekNavigator from './WeekNavigator.js';

export default function MealPlanScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const { getLocaleSettings } = useServices();
  const { bottom } = useSafeAreaInsets();
  const { openSheet, showToast, showUndoToast } = useOverlays();
  const { spaceId, slotsById, loadState, today, canEdit, canShop } = useMealPlan();
  const [weekOffset, setWeekOffset] = useState(0);
  const weekStartDate = getWeekStartDate(
    addDaysToDate(today, weekOffset * MEAL_PLAN_DAY_COUNT),
    getLocaleSettings().firstWeekdayIndex,
  );
  const days = getMealPlanDays(slotsById, weekStartDate);
  const weekSlots = days.flatMap(({ slots }) => slots);
  const showsFooter = canShop && weekSlots.some(({ ingredients }) => ingredients.length > 0);
  useQuickAddRequest(() => canEdit && openSheet(ChooseSlotSheet));

  function handleCopy() {
    const { mealCount, undoCopy } = copyPreviousWeek(session, spaceId, weekStartDate);
    if (mealCount > 0) showUndoToast(t('meals.copied', { count: mealCount }), undoCopy);
    else showToast(t('meals.nothingToCopy'), 'information');
  }

  return (
    <ScreenLayout title={t('module.meals')} loadState={loadState}>
      <WeekNavigator days={days} today={today} weekOffset={weekOffset} onChange={setWeekOffset} />
      <ScreenScrollView
        gap={SPACING.sm}
        contentContainerStyle={[styles.content, showsFooter && styles.contentAboveFooter]}
      >
        <MealGrid days={days} today={today} canEdit={canEdit} onPressSlot={(slot) => openSheet(MealSheet, { slot })} />
        {canEdit && (
          <Button
            variant="text"
            isCompact
            iconName="copy-outline"
            label={t('meals.copyLastWeek')}
            onPress={handleCopy}
          />
        )}
      </ScreenScrollView>
      {showsFooter && (
        <View style={{ paddingBottom: bottom }}>
          <Divider />
          <Button
            iconName="cart"
            label={t('meals.addIngredients')}
            onPress={() => openSheet(IngredientPreviewSheet, { slotKeys: weekSlots })}
            style={styles.footerButton}
          />
        </View>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingHorizontal: SPACING.md },
  contentAboveFooter: { paddingBottom: SPACING.sm },
  footerButton: { marginVertical: SPACING.md, marginHorizontal: SPACING.lg },
});
