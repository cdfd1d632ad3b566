import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow.js';
import RowGroup from '../../components/RowGroup.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import PasteTextSheet from './PasteTextSheet.js';

/** `text` is what the user last pasted, so that they can correct it. */
export default function ScanSourceList({ text, onScanPhoto, onScanText }) {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  return (
    <RowGroup>
      <ListRow iconName="camera" title={t('flyer.takePhoto')} hasChevron onPress={() => onScanPhoto('camera')} />
      <ListRow
        iconName="images"
        iconTone="information"
        title={t('flyer.choosePhoto')}
        hasChevron
        onPress={() => onScanPhoto('gallery')}
      />
      <ListRow
        iconName="clipboard"
        iconTone="success"
        title={t('flyer.pasteText')}
        hasChevron
        onPress={() => openSheet(PasteTextSheet, { initialText: text, onSubmit: onScanText })}
      />
    </RowGroup>
  );
}
