import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Pill from '../../components/Pill.js';

export default function StreakPill({ streak }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('routines.streak', { streak })}>
      <Pill iconName="flame" tone={streak > 0 ? 'warning' : 'muted'} label={String(streak)} />
    </View>
  );
}
