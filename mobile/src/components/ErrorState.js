import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import EmptyState from './EmptyState.js';

export default function ErrorState({ message, onRetry }) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <EmptyState
        iconName="alert-circle-outline"
        tone="error"
        title={t('state.errorTitle')}
        message={message}
        actionLabel={t('action.retry')}
        onAction={onRetry}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, justifyContent: 'center' } });
