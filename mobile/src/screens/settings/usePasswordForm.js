import { newPasswordSchema } from '@porchlight/common/schemas';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useCloseSheet, useOverlays } from '../../hooks/useOverlays.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../hooks/useSession.js';
import { changePassword } from '../../store/emailAccount.js';

/** A sheet's form with newPassword and the fields in proofEntries, which prove that the account is the user's. */
export function usePasswordForm({ proofEntries = {}, linkCode = '' } = {}) {
  const { t } = useTranslation();
  const session = useSession();
  const { showToast } = useOverlays();
  const closeSheet = useCloseSheet();
  return useSchemaForm({
    schema: v.object({ ...proofEntries, newPassword: newPasswordSchema }),
    defaultValues: { currentPassword: '', code: linkCode, newPassword: '' },
    async onSubmit(values) {
      await changePassword(session, values);
      closeSheet();
      showToast(t('settings.passwordSaved'));
    },
  });
}
