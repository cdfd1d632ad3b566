import { rewardDefinition } from '@porchlight/common/collections';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import FormField from '../../components/forms/FormField.js';
import FormSheet from '../../components/forms/FormSheet.js';
import { useCloseSheet, useOverlays } from '../../hooks/useOverlays.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { deleteReward, saveReward } from '../../store/rewards.js';
import { createTypedIntegerSchema } from '../chores/choreForm.js';
import IconField from '../chores/IconField.js';

const REWARD_ICON_NAMES = ['gift', 'ice-cream', 'film', 'game-controller', 'pizza', 'moon', 'bicycle', 'book', 'cash'];

const { entries } = rewardDefinition.schema;
const rewardFormSchema = v.object({ ...entries, cost: createTypedIntegerSchema(entries.cost) });

export default function RewardFormSheet({ reward }) {
  const { t } = useTranslation();
  const { spaceId } = useSpace();
  const session = useSession();
  const { showUndoToast } = useOverlays();
  const closeSheet = useCloseSheet();
  const { title = '', iconName = 'gift', cost = 20 } = reward ?? {};
  const form = useSchemaForm({
    schema: rewardFormSchema,
    defaultValues: { title, iconName, cost: String(cost) },
    onSubmit(fields) {
      saveReward(session, { spaceId, reward }, fields);
      closeSheet();
    },
  });

  function handleDelete() {
    showUndoToast(t('state.deleted', { label: title }), deleteReward(session, reward));
    closeSheet();
  }

  return (
    <FormSheet
      title={reward ? t('rewards.edit') : t('rewards.create')}
      form={form}
      autoFocusName="title"
      onDelete={reward && handleDelete}
    >
      <FormField form={form} name="title" label={t('chores.title')} placeholder={t('rewards.titlePlaceholder')} />
      <FormField form={form} name="iconName" as={IconField} iconNames={REWARD_ICON_NAMES} />
      <FormField
        form={form}
        name="cost"
        label={t('rewards.cost')}
        iconName="star-outline"
        inputMode="numeric"
        selectTextOnFocus
      />
    </FormSheet>
  );
}
