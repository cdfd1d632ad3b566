import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../hooks/useSession.js';
import { reconnectSession } from '../../store/syncStatus.js';
import { SPACING } from '../../theme/index.js';
import Divider from '../Divider.js';
import ErrorState from '../ErrorState.js';
import IconButton from '../IconButton.js';
import LoadingState from '../LoadingState.js';
import SyncBanner from '../sync/SyncBanner.js';
import SyncIndicator from '../sync/SyncIndicator.js';
import Typography from '../Typography.js';
import PageBackground from './PageBackground.js';

/**
 * The frame of a screen with a header. `leading` replaces the back arrow (null removes it), `actions` are the
 * header's IconButtons, and loadState comes from useCollection.
 */
export default function ScreenLayout({ title, subtitle, leading, actions, loadState = 'ready', children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const hasBackButton = leading === undefined && !isInTab;

  return (
    <PageBackground>
      <View style={[styles.header, !hasBackButton && styles.headerWithoutBack]}>
        {hasBackButton ? (
          <IconButton iconName="arrow-back" size={24} label={t('action.back')} onPress={navigation.goBack} />
        ) : (
          leading
        )}
        <View style={styles.titleColumn}>
          <Typography
            role="heading"
            aria-level={1}
            variant={hasBackButton || subtitle ? 'screenTitle' : 'tabTitle'}
            maxScale={1.15}
            numberOfLines={1}
          >
            {title}
          </Typography>
          {Boolean(subtitle) && (
            <Typography variant="metadata" tone="muted" numberOfLines={1}>
              {subtitle}
            </Typography>
          )}
        </View>
        {session && <SyncIndicator />}
        {actions}
      </View>
      <Divider />
      {session && <SyncBanner isMissingData={loadState === 'offline'} />}
      {loadState === 'loading' && <LoadingState />}
      {loadState === 'failed' && (
        <ErrorState message={t('state.loadFailed')} onRetry={() => reconnectSession(session)} />
      )}
      {(loadState === 'ready' || loadState === 'offline') && children}
    </PageBackground>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.sm,
  },
  headerWithoutBack: { paddingLeft: SPACING.md },
  titleColumn: { flex: 1, paddingLeft: SPACING.xs },
});
