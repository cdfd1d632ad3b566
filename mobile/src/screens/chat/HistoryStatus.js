import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import EmptyState from '../../components/EmptyState.js';
import ErrorState from '../../components/ErrorState.js';
import LoadingState from '../../components/LoadingState.js';
import Typography from '../../components/Typography.js';
import { usePalette } from '../../hooks/useAppearance.js';
import { SPACING } from '../../theme/index.js';

/** Shows the historyState of useThreadMessages above the messages or, with isEmpty, in their place. */
export default function HistoryStatus({ historyState, errorMessage, isEmpty = false, onRetry }) {
  const { t } = useTranslation();
  const palette = usePalette();

  if (isEmpty) {
    return (
      <ScrollView contentContainerStyle={styles.emptyArea}>
        {historyState === 'loading' && <LoadingState />}
        {historyState === 'failed' && <ErrorState message={errorMessage} onRetry={onRetry} />}
        {historyState === 'offline' && <EmptyState iconName="cloud-offline-outline" title={t('chat.historyOffline')} />}
        {historyState === 'complete' && (
          <EmptyState iconName="chatbubble-outline" title={t('chat.emptyTitle')} message={t('chat.historyStart')} />
        )}
      </ScrollView>
    );
  }
  return (
    <View style={styles.header}>
      {historyState === 'loading' && <ActivityIndicator aria-label={t('state.loading')} color={palette.accent} />}
      {historyState === 'failed' && <Button variant="text" label={t('chat.historyRetry')} onPress={onRetry} />}
      {(historyState === 'offline' || historyState === 'complete') && (
        <Typography variant="metadata" tone="muted" align="center" maxScale={1.3}>
          {historyState === 'offline' ? t('chat.historyOffline') : t('chat.historyStart')}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  emptyArea: { flexGrow: 1, justifyContent: 'center' },
  // The height is the same in every state, so a change of state does not move the messages.
  header: { height: 64, justifyContent: 'center', paddingHorizontal: SPACING.lg },
});
