import { accessCodeSchema } from '@porchlight/common/spaces';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import AccessCodeField from '../../components/forms/AccessCodeField.js';
import FormField from '../../components/forms/FormField.js';
import FormSheet from '../../components/forms/FormSheet.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../hooks/useSession.js';
import { redeemInvite } from '../../store/invites.js';
import { useEnterSpace } from './useEnterSpace.js';

const joinSchema = v.object({ code: accessCodeSchema });

export default function JoinSpaceSheet({ initialCode = '' }) {
  const { t } = useTranslation();
  const session = useSession();
  const enterSpace = useEnterSpace();
  const form = useSchemaForm({
    schema: joinSchema,
    defaultValues: { code: initialCode },
    onSubmit: async (values) => enterSpace(await redeemInvite(session, values)),
  });

  return (
    <FormSheet title={t('spaces.join')} form={form} autoFocusName="code" submitLabel={t('spaces.joinSubmit')}>
      <FormField
        form={form}
        name="code"
        as={AccessCodeField}
        label={t('spaces.code')}
        hint={t('spaces.codeHint')}
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}
