import { useTranslation } from 'react-i18next';
import Sheet from '../../components/overlays/Sheet.js';
import Typography from '../../components/Typography.js';
import EmailCodeForm from './EmailCodeForm.js';

export default function EmailLinkSheet({ email, purpose, code }) {
  const { t } = useTranslation();
  return (
    <Sheet title={purpose === 'resetPassword' ? t('auth.setPassword') : t('auth.finishSignIn')}>
      <Typography tone="muted">{t('auth.signingInAs', { email })}</Typography>
      <EmailCodeForm email={email} purpose={purpose} linkCode={code} />
    </Sheet>
  );
}
