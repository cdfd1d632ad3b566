import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import PageBackground from '../../components/layout/PageBackground.js';
import ListRow from '../../components/ListRow.js';
import Notice from '../../components/Notice.js';
import { useAppState } from '../../hooks/useRuntime.js';
import { SIZES, SPACING } from '../../theme/index.js';
import AuthenticationHeader from './AuthenticationHeader.js';
import { CARD_STYLE } from './AuthenticationLayout.js';

const BENEFITS = [
  { id: 'together', iconName: 'calendar', tone: 'accent' },
  { id: 'offline', iconName: 'flash', tone: 'warning' },
  { id: 'private', iconName: 'lock-closed', tone: 'success', routeName: 'SignedOutPrivacy' },
];

export default function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const signOutReason = useAppState((state) => state.signOutReason);
  return (
    <PageBackground maxWidth={SIZES.formWidth}>
      <View style={[styles.page, { paddingBottom: Math.max(bottom, SPACING.sm) }]}>
        <ScrollView alwaysBounceVertical={false} style={styles.scrollView} contentContainerStyle={styles.content}>
          <AuthenticationHeader />
          {signOutReason && <Notice message={t(`auth.signOutReason.${signOutReason}`)} />}
          <Card style={CARD_STYLE}>
            {BENEFITS.map(({ id, iconName, tone, routeName }) => (
              <ListRow
                key={id}
                iconName={iconName}
                iconTone={tone}
                title={t(`welcome.${id}.title`)}
                subtitle={t(`welcome.${id}.description`)}
                hasChevron={Boolean(routeName)}
                onPress={routeName && (() => navigation.navigate(routeName))}
                style={styles.row}
              />
            ))}
          </Card>
        </ScrollView>
        <View style={styles.actions}>
          <Button label={t('auth.createAccount')} onPress={() => navigation.navigate('SignUp')} />
          <Button variant="secondary" label={t('auth.signIn')} onPress={() => navigation.navigate('SignIn')} />
          <Button
            variant="text"
            isCompact
            iconName="happy-outline"
            label={t('auth.pairDevice')}
            onPress={() => navigation.navigate('PairDevice')}
          />
        </View>
      </View>
    </PageBackground>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center' },
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingBottom: SPACING.sm },
  row: { paddingVertical: 0 },
  actions: { gap: SPACING.md, paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
});
