import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card.js';
import IconButton from '../../components/IconButton.js';
import PageBackground from '../../components/layout/PageBackground.js';
import ScreenScrollView from '../../components/layout/ScreenScrollView.js';
import Logo from '../../components/Logo.js';
import Notice from '../../components/Notice.js';
import Typography from '../../components/Typography.js';
import { useAppState } from '../../hooks/useRuntime.js';
import { RADII, SIZES, SPACING } from '../../theme/index.js';

export default function AuthenticationLayout({ title, notice, footer, onBack, children }) {
  const { t } = useTranslation();
  const hasPendingInvite = useAppState((state) => Boolean(state.pendingInviteCode));
  return (
    <PageBackground maxWidth={SIZES.formWidth}>
      <ScreenScrollView gap={SPACING.lg} contentContainerStyle={!onBack && styles.centeredContent}>
        <View style={styles.hero}>
          <Logo />
          <Typography role="heading" aria-level={1} variant="hero" maxScale={1.15}>
            {t('app.name')}
          </Typography>
          <Typography tone="muted" align="center">
            {t('app.tagline')}
          </Typography>
          {onBack && (
            <View style={styles.backButton}>
              <IconButton iconName="arrow-back" size={24} label={t('action.back')} onPress={onBack} />
            </View>
          )}
        </View>
        {notice && <Notice tone="warning" message={notice} />}
        {hasPendingInvite && <Notice tone="success" message={t('auth.pendingInvite')} />}
        <Card style={styles.card}>
          {title && (
            <Typography role="heading" aria-level={2} variant="sheetTitle">
              {title}
            </Typography>
          )}
          {children}
        </Card>
        {footer}
      </ScreenScrollView>
    </PageBackground>
  );
}

const styles = StyleSheet.create({
  centeredContent: { flexGrow: 1, justifyContent: 'center' },
  hero: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
  backButton: { position: 'absolute', top: 0, left: -SPACING.sm },
  card: { gap: SPACING.lg, padding: SPACING.xl, borderRadius: RADII.xl },
});
