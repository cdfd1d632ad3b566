import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button.js';
import ListRow from '../../components/ListRow.js';
import { useAppState } from '../../hooks/useRuntime.js';
import AuthenticationLayout from './AuthenticationLayout.js';

const BENEFITS = [
  { id: 'together', iconName: 'calendar', tone: 'accent' },
  { id: 'offline', iconName: 'flash', tone: 'warning' },
  { id: 'private', iconName: 'lock-closed', tone: 'success', routeName: 'SignedOutPrivacy' },
];

export default function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const signOutReason = useAppState((state) => state.signOutReason);
  const footer = (
    <>
      <Button label={t('auth.createAccount')} onPress={() => navigation.navigate('SignUp')} />
      <Button variant="secondary" label={t('auth.signIn')} onPress={() => navigation.navigate('SignIn')} />
      <Button
        variant="text"
        isCompact
        iconName="happy-outline"
        label={t('auth.pairDevice')}
        onPress={() => navigation.navigate('PairDevice')}
      />
    </>
  );
  return (
    <AuthenticationLayout notice={signOutReason && t(`auth.signOutReason.${signOutReason}`)} footer={footer}>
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
    </AuthenticationLayout>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 0 } });
