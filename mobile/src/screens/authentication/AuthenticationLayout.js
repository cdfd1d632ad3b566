import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card.js';
import PageBackground from '../../components/layout/PageBackground.js';
import ScreenScrollView from '../../components/layout/ScreenScrollView.js';
import Logo from '../../components/Logo.js';
import Typography from '../../components/Typography.js';
import { RADII, SIZES, SPACING } from '../../theme/index.js';

export default function AuthenticationLayout({ title, footer, children }) {
  const { t } = useTranslation();
  return (
    <PageBackground maxWidth={SIZES.formWidth}>
      <ScreenScrollView gap={SPACING.lg} contentContainerStyle={styles.content}>
        <View style={styles.hero}>
          <Logo />
          <Typography role="heading" aria-level={1} variant="hero" maxScale={1.15}>
            {t('app.name')}
          </Typography>
          <Typography tone="muted" align="center">
            {t('app.tagline')}
          </Typography>
        </View>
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
  content: { flexGrow: 1, justifyContent: 'center' },
  hero: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
  card: { gap: SPACING.lg, padding: SPACING.xl, borderRadius: RADII.xl },
});
