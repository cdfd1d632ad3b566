import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import { useAction } from '../../hooks/useAction.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useSession } from '../../hooks/useSession.js';
import { saveMessageFile, shareMessageFile } from '../../store/chat/cachedFiles.js';
import { SPACING } from '../../theme/index.js';
import TransferProgress from './TransferProgress.js';

/** Save and Share for one file of a message, with the progress of its download. */
export default function ExportButtons({ message, file, shareLabel }) {
  const { t } = useTranslation();
  const session = useSession();
  const { showToast } = useOverlays();
  const [shareFile, isSharing] = useAction(() => shareMessageFile(session, message, file));
  const [saveFile, isSaving] = useAction(async () => {
    if (await saveMessageFile(session, message, file)) showToast(t('attachment.saved'));
  });
  return (
    <>
      <TransferProgress transferId={file.id} label={t('attachment.downloading')} />
      <View style={styles.row}>
        <Button
          variant="secondary"
          iconName="download-outline"
          label={t('action.save')}
          isBusy={isSaving}
          onPress={saveFile}
          style={styles.button}
        />
        <Button
          iconName="share-outline"
          label={shareLabel}
          isBusy={isSharing}
          onPress={shareFile}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  button: { flexGrow: 1 },
});
