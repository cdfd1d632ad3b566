import { mealSlotDefinition } from '@porchlight/common/collections';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card.js';
import Sheet from '../../components/overlays/Sheet.js';
import Section from '../../components/Section.js';
import Typography from '../../components/Typography.js';
import { useSpace } from '../../hooks/useSpace.js';
import { canWriteDocument } from '../../store/documents.js';
import { describeSlot } from './describeSlot.js';
import MealFormSheet from './MealFormSheet.js';

/** The form for an adult, and the details for other members. */
export default function MealSheet({ slot }) {
  const { t } = useTranslation();
  const { membership } = useSpace();
  if (canWriteDocument(mealSlotDefinition, membership)) return <MealFormSheet slot={slot} />;
  return (
    <Sheet title={describeSlot(slot)}>
      <Typography variant="cardTitle">{slot.dish}</Typography>
      {slot.ingredients.length > 0 && (
        <Section title={t('meals.ingredients')}>
          <Card>
            {slot.ingredients.map((line, index) => (
              <Typography key={index}>{line}</Typography>
            ))}
          </Card>
        </Section>
      )}
    </Sheet>
  );
}
