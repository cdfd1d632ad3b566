import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useDocumentList } from '../../hooks/useSession.js';
import { selectCopyTargetSpaces } from '../../store/calendar.js';
import CopyEventSheet from './CopyEventSheet.js';

export default function CopyEventButton({ occurrence }) {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const spaces = useDocumentList((state) => selectCopyTargetSpaces(state, occurrence.event.spaceId));
  if (spaces.length === 0) return null;
  return (
    <Button
      variant="secondary"
      iconName="copy-outline"
      label={t('calendar.copy')}
      onPress={() => openSheet(CopyEventSheet, { occurrence, spaces })}
    />
  );
}
