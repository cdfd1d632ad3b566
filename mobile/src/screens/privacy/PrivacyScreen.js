import { SPACE_DELETION_GRACE_DAYS } from '@porchlight/common/privacy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconSquare from '../../components/IconSquare.js';
import ScreenLayout from '../../components/layout/ScreenLayout.js';
import ScreenScrollView from '../../components/layout/ScreenScrollView.js';
import Typography from '../../components/Typography.js';
import { SPACING } from '../../theme/index.js';
import TopicCard from './TopicCard.js';

const TOPICS = [
  { id: 'storage', iconName: 'server', tone: 'accent' },
  { id: 'visibility', iconName: 'eye', tone: 'blue' },
  { id: 'location', iconName: 'location', tone: 'success' },
  { id: 'transfers', iconName: 'paper-plane', tone: 'warning' },
  { id: 'device', iconName: 'phone-portrait', tone: 'accent' },
  { id: 'deletion', iconName: 'trash', tone: 'error' },
];

export default function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <ScreenLayout title={t('privacy.title')}>
      <ScreenScrollView gap={SPACING.md} tabIndex={0}>
        <View style={styles.summary}>
          <IconSquare iconName="shield-checkmark" tone="success" size={64} />
          <Typography role="heading" aria-level={2} variant="sheetTitle" align="center">
            {t('privacy.headline')}
          </Typography>
          <Typography tone="muted" align="center">
            {t('privacy.summary')}
          </Typography>
        </View>
        {TOPICS.map(({ id, ...iconProps }) => (
          <TopicCard
            key={id}
            title={t(`privacy.${id}.title`)}
            text={t(`privacy.${id}.text`, { dayCount: SPACE_DELETION_GRACE_DAYS })}
            {...iconProps}
          />
        ))}
      </ScreenScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ summary: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.md } });
