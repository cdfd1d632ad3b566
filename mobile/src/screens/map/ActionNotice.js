import { StyleSheet } from 'react-native';
import Button from '../../components/Button.js';
import Notice from '../../components/Notice.js';
import { SPACING } from '../../theme/index.js';

export default function ActionNotice({ actionLabel, onAction, ...noticeProps }) {
  return (
    <Notice {...noticeProps}>
      <Button variant="secondary" isCompact label={actionLabel} onPress={onAction} style={styles.button} />
    </Notice>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: SPACING.xs } });
