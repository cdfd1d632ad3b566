import { useTranslation } from 'react-i18next';
import Card from '../../components/Card.js';
import Sheet from '../../components/overlays/Sheet.js';
import ExportButtons from './ExportButtons.js';
import FileLabel from './FileLabel.js';
import { useCloseOnDeletion } from './useCloseOnDeletion.js';

export default function FileSheet({ message, file }) {
  const { t } = useTranslation();
  useCloseOnDeletion(message);
  return (
    <Sheet title={t('attachment.file')}>
      <Card>
        <FileLabel file={file} numberOfLines={8} />
      </Card>
      <ExportButtons message={message} file={file} shareLabel={t('attachment.openOrShare')} />
    </Sheet>
  );
}
