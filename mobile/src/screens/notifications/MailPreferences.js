import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button.js';
import Notice from '../../components/Notice.js';
import RowGroup from '../../components/RowGroup.js';
import Section from '../../components/Section.js';
import SwitchRow from '../../components/SwitchRow.js';
import Typography from '../../components/Typography.js';
import { useEmailAccount } from '../../hooks/useEmailAccount.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useSession } from '../../hooks/useSession.js';
import { setModuleMailed } from '../../store/notificationPreferences.js';
import { SPACING } from '../../theme/index.js';
import VerifyEmailSheet from '../settings/VerifyEmailSheet.js';

export default function MailPreferences({ user, moduleFeatures }) {
  const { t } = useTranslation();
  const session = useSession();
  const { openSheet } = useOverlays();
  const { email, isEmailVerified } = useEmailAccount();

  return (
    <Section title={t('notifications.mailSection')}>
      <Typography variant="secondary" tone="muted" style={styles.explanation}>
        {t('notifications.mailExplanation', { email })}
      </Typography>
      {!isEmailVerified && (
        <Notice tone="warning" message={t('notifications.verifyMessage')}>
          <Button
            label={t('notifications.verify')}
            variant="secondary"
            isCompact
            onPress={() => openSheet(VerifyEmailSheet)}
            style={styles.verifyButton}
          />
        </Notice>
      )}
      <RowGroup>
        {moduleFeatures.map(({ id, iconName, tone }) => {
          const isAvailable = isEmailVerified && !user.mutedModuleIds.includes(id);
          return (
            <SwitchRow
              key={id}
              aria-label={t('notifications.mailSwitchLabel', { moduleName: t(`module.${id}`) })}
              iconName={iconName}
              iconTone={tone}
              label={t(`module.${id}`)}
              value={isAvailable && user.emailModuleIds.includes(id)}
              isDisabled={!isAvailable}
              onChange={(isMailed) => setModuleMailed(session, id, isMailed)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: SPACING.xs },
  verifyButton: { alignSelf: 'flex-start' },
});
