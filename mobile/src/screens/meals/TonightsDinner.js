import { mealSlotDefinition } from '@porchlight/common/collections';
import { getMealSlot } from '@porchlight/common/meals';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow.js';
import RowGroup from '../../components/RowGroup.js';
import Section from '../../components/Section.js';
import { useToday } from '../../hooks/useClock.js';
import { useCollection } from '../../hooks/useCollection.js';
import { useOpenRoute } from '../../hooks/useOpenRoute.js';
import { useSpace } from '../../hooks/useSpace.js';

export default function TonightsDinner() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { spaceId, space } = useSpace();
  const { documentsById } = useCollection(spaceId, mealSlotDefinition);
  const { dish, ingredients } = getMealSlot(documentsById, { date: useToday(space.timeZone), meal: 'dinner' });
  if (!dish) return null;
  return (
    <Section title={t('meals.tonight')}>
      <RowGroup>
        <ListRow
          iconName="restaurant"
          iconTone="warning"
          title={dish}
          subtitle={ingredients.length > 0 && t('meals.ingredientCount', { count: ingredients.length })}
          hasChevron
          onPress={() => openRoute('MealPlan')}
        />
      </RowGroup>
    </Section>
  );
}
