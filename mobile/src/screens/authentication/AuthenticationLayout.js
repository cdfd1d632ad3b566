import { StyleSheet } from 'react-native';
import Card from '../../components/Card.js';
import PageBackground from '../../components/layout/PageBackground.js';
import ScreenScrollView from '../../components/layout/ScreenScrollView.js';
import Typography from '../../components/Typography.js';
import { RADII, SIZES, SPACING } from '../../theme/index.js';
import AuthenticationHeader from './AuthenticationHeader.js';

export const CARD_STYLE = { gap: SPACING.lg, padding: SPACING.xl, borderRadius: RADII.xl };

export default function AuthenticationLayout({ title, footer, onBack, children }) {
  return (
    <PageBackground maxWidth={SIZES.formWidth}>
      <ScreenScrollView gap={SPACING.lg} contentContainerStyle={!onBack && styles.centeredContent}>
        <AuthenticationHeader onBack={onBack} />
        <Card style={CARD_STYLE}>
          <Typography role="heading" aria-level={2} variant="sheetTitle">
            {title}
          </Typography>
          {children}
        </Card>
        {footer}
      </ScreenScrollView>
    </PageBackground>
  );
}

const styles = StyleSheet.create({ centeredContent: { flexGrow: 1, justifyContent: 'center' } });
