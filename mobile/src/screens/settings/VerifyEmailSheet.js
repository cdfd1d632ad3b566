import { accessCodeSchema } from '@porchlight/common/spaces';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import Button from '../../components/Button.js';
import SubmitButton from '../../components/forms/SubmitButton.js';
import Sheet from '../../components/overlays/Sheet.js';
import Typography from '../../components/Typography.js';
import { useEmailAccount } from '../../hooks/useEmailAccount.js';
import { useCloseSheet, useOverlays } from '../../hooks/useOverlays.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../hooks/useSession.js';
import { verifyEmailCode } from '../../store/emailAccount.js';
import EmailCodeField from '../authentication/EmailCodeField.js';
import ResendCodeButton from '../authentication/ResendCodeButton.js';
import { useOwnEmailCode } from './useOwnEmailCode.js';

const verificationSchema = v.object({ code: accessCodeSchema });

/** linkCode is the code of an opened link. The optional onVerified runs once the address is verified. */
export default function VerifyEmailSheet({ linkCode = '', onVerified }) {
  const { t } = useTranslation();
  const session = useSession();
  const { email } = useEmailAccount();
  const { showToast } = useOverlays();
  const closeSheet = useCloseSheet();
  const { isSent, isSending, requestCode, handleSend } = useOwnEmailCode('verifyEmail');
  const form = useSchemaForm({
    schema: verificationSchema,
    defaultValues: { code: linkCode },
    async onSubmit({ code }) {
      await verifyEmailCode(session, code);
      closeSheet();
      showToast(t('settings.emailVerified'));
      onVerified?.();
    },
  });

  const hasCode = isSent || Boolean(linkCode);
  const footer = hasCode ? (
    <SubmitButton form={form} label={t('settings.verify')} />
  ) : (
    <Button iconName="mail-outline" label={t('auth.sendCode')} isBusy={isSending} onPress={handleSend} />
  );

  return (
    <Sheet title={t('settings.verifyEmail')} hasUnsavedChanges={form.formState.isDirty} footer={footer}>
      {hasCode ? (
        <>
          <Typography tone="muted">
            {isSent ? t('auth.codeSent', { email }) : t('auth.codeFromLink', { email })}
          </Typography>
          <EmailCodeField form={form} />
          <ResendCodeButton form={form} requestCode={requestCode} />
        </>
      ) : (
        <Typography tone="muted">{t('settings.verifyExplanation', { email })}</Typography>
      )}
    </Sheet>
  );
}
