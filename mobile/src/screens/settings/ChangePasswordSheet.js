import { accessCodeSchema } from '@porchlight/common/spaces';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import Button from '../../components/Button.js';
import FormField from '../../components/forms/FormField.js';
import FormSheet from '../../components/forms/FormSheet.js';
import PasswordField from '../../components/forms/PasswordField.js';
import Notice from '../../components/Notice.js';
import Typography from '../../components/Typography.js';
import { useEmailAccount } from '../../hooks/useEmailAccount.js';
import EmailCodeField from '../authentication/EmailCodeField.js';
import NewPasswordField from '../authentication/NewPasswordField.js';
import ResendCodeButton from '../authentication/ResendCodeButton.js';
import { useOwnEmailCode } from './useOwnEmailCode.js';
import { usePasswordForm } from './usePasswordForm.js';

const PASSWORD_PROOF_ENTRIES = { currentPassword: v.pipe(v.string(), v.nonEmpty()) };
const CODE_PROOF_ENTRIES = { code: accessCodeSchema };

export default function ChangePasswordSheet({ linkCode }) {
  const { t } = useTranslation();
  const { email } = useEmailAccount();
  const { isSent, isSending, requestCode, handleSend } = useOwnEmailCode('resetPassword');
  const usesCode = isSent || Boolean(linkCode);
  const form = usePasswordForm({ proofEntries: usesCode ? CODE_PROOF_ENTRIES : PASSWORD_PROOF_ENTRIES, linkCode });

  return (
    <FormSheet title={t('settings.changePassword')} form={form} submitLabel={t('auth.savePassword')}>
      {usesCode ? (
        <>
          <Typography tone="muted">
            {isSent ? t('auth.codeSent', { email }) : t('auth.codeFromLink', { email })}
          </Typography>
          <EmailCodeField form={form} />
        </>
      ) : (
        <FormField
          form={form}
          name="currentPassword"
          nextName="newPassword"
          as={PasswordField}
          label={t('settings.currentPassword')}
          autoComplete="current-password"
        />
      )}
      <NewPasswordField form={form} />
      <Notice message={t('settings.passwordNotice')} />
      {usesCode ? (
        <ResendCodeButton form={form} requestCode={requestCode} />
      ) : (
        <Button variant="text" isCompact label={t('settings.useCode')} isBusy={isSending} onPress={handleSend} />
      )}
    </FormSheet>
  );
}
