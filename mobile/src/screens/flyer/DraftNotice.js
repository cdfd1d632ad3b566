import { StyleSheet, View } from 'react-native';
import Chip from '../../components/forms/Chip.js';
import Notice from '../../components/Notice.js';

/** A warning with an optional one-tap correction. */
export default function DraftNotice({ message, actionLabel, onAction }) {
  return (
    <Notice tone="warning" message={message}>
      {actionLabel && (
        <View style={styles.actions}>
          <Chip label={actionLabel} onPress={onAction} />
        </View>
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row' } });
