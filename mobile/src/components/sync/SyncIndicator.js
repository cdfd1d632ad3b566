import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../hooks/useOverlays.js';
import IconButton from '../IconButton.js';
import SyncSheet, { SYNC_ICON_NAMES } from './SyncSheet.js';
import { useSyncPhase } from './useSyncPhase.js';

const SyncButton = memo(function SyncButton({ phase }) {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  return (
    <IconButton
      iconName={SYNC_ICON_NAMES[phase]}
      size={18}
      tone={phase === 'offline' ? 'warning' : 'muted'}
      label={t('sync.indicator', { status: t(`sync.phase.${phase}`) })}
      onPress={() => openSheet(SyncSheet)}
    />
  );
});

/** Every edit changes the phase, so a covered screen follows it only after the edit's own frame. */
export default function SyncIndicator() {
  const navigation = useNavigation();
  const phase = useSyncPhase();
  const deferredPhase = useDeferredValue(phase);
  return <SyncButton phase={navigation.isFocused() ? phase : deferredPhase} />;
}
