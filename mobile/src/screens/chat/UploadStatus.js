import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton.js';
import Typography from '../../components/Typography.js';
import { useSession } from '../../hooks/useSession.js';
import { returnToDraft } from '../../store/chat/outbox.js';
import { SPACING } from '../../theme/index.js';
import TransferProgress from './TransferProgress.js';

export default function UploadStatus({ message }) {
  const { t } = useTranslation();
  const session = useSession();
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <TransferProgress transferId={message.id} label={t('attachment.uploading')}>
          <Typography variant="metadata" tone="muted" align="right">
            {t('attachment.waitingToUpload')}
          </Typography>
        </TransferProgress>
      </View>
      <IconButton
        iconName="close-circle"
        tone="muted"
        label={t('attachment.cancelUpload')}
        onPress={() => returnToDraft(session, message)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.md },
  progress: { flex: 1 },
});
