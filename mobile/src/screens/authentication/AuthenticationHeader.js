import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton.js';
import Logo from '../../components/Logo.js';
import Notice from '../../components/Notice.js';
import Typography from '../../components/Typography.js';
import { useAppState } from '../../hooks/useRuntime.js';
import { SPACING } from '../../theme/index.js';

export default function AuthenticationHeader({ onBack }) {
  const { t } = useTranslation();
  const hasPendingInvite = useAppState((state) => Boolean(state.pendingInviteCode));
  return (
    <>
      <View style={styles.hero}>
        <Logo />
        <Typography role="heading" aria-level={1} variant="hero" maxScale={1.15}>
          {t('app.name')}
        </Typography>
        <Typography tone="muted" align="center" maxScale={1.15}>
          {t('app.tagline')}
        </Typography>
        {onBack && (
          <View style={styles.backButton}>
            <IconButton iconName="arrow-back" size={24} label={t('action.back')} onPress={onBack} />
          </View>
        )}
      </View>
      {hasPendingInvite && <Notice tone="success" message={t('auth.pendingInvite')} />}
    </>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
  backButton: { position: 'absolute', top: 0, left: -SPACING.sm },
});
