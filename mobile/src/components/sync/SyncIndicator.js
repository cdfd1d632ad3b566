import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useSyncStatus } from '../../hooks/useSession.js';
import { selectSyncPhase } from '../../store/syncStatus.js';
import IconButton from '../IconButton.js';
import SyncSheet, { SYNC_ICON_NAMES } from './SyncSheet.js';

export default function SyncIndicator() {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const phase = useSyncStatus(selectSyncPhase);
  return (
    <IconButton
      iconName={SYNC_ICON_NAMES[phase]}
      size={18}
      tone={phase === 'offline' ? 'warning' : 'muted'}
      label={t('sync.indicator', { status: t(`sync.phase.${phase}`) })}
      onPress={() => openSheet(SyncSheet)}
    />
  );
}
