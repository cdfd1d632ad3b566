import { spaceDefinition } from '@porchlight/common/collections';
import { getDefaultModuleIds } from '@porchlight/common/modules';
import { SPACE_TYPES } from '@porchlight/common/spaces';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import ChipField from '../../components/forms/ChipField.js';
import FormField from '../../components/forms/FormField.js';
import FormSheet from '../../components/forms/FormSheet.js';
import { SPACE_TYPE_ICON_NAMES } from '../../components/SpaceAvatar.js';
import { useServices } from '../../hooks/useRuntime.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../hooks/useSession.js';
import { createSpace } from '../../store/spaces.js';
import { useEnterSpace } from './useEnterSpace.js';

const newSpaceSchema = v.pick(spaceDefinition.schema, ['name', 'type']);

export default function NewSpaceSheet() {
  const { t } = useTranslation();
  const session = useSession();
  const enterSpace = useEnterSpace();
  const { createId } = useServices();
  const [spaceId] = useState(() => createId());
  const form = useSchemaForm({
    schema: newSpaceSchema,
    defaultValues: { name: '', type: 'household' },
    onSubmit: async (values) => enterSpace(await createSpace(session, { spaceId, ...values })),
  });
  const type = useWatch({ control: form.control, name: 'type' });
  const moduleNames = getDefaultModuleIds(type)
    .map((moduleId) => t(`module.${moduleId}`))
    .join(', ');

  return (
    <FormSheet title={t('spaces.create')} form={form} autoFocusName="name" submitLabel={t('spaces.createSubmit')}>
      <FormField
        form={form}
        name="name"
        label={t('spaces.name')}
        placeholder={t('spaces.namePlaceholder')}
        onSubmitEditing={form.submitForm}
      />
      <FormField
        form={form}
        name="type"
        as={ChipField}
        label={t('spaces.type')}
        hint={t('spaces.defaultModules', { moduleNames })}
        options={SPACE_TYPES.map((value) => ({
          value,
          label: t(`spaceType.${value}`),
          iconName: SPACE_TYPE_ICON_NAMES[value],
        }))}
      />
    </FormSheet>
  );
}
