import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { usePalette } from '../../hooks/useAppearance.js';
import { useSession } from '../../hooks/useSession.js';
import { getProgressStore } from '../../store/chat/transferProgress.js';
import { RADII } from '../../theme/index.js';

/** A progress bar for the transfer transferId. It shows `children` while that transfer is not running. */
export default function TransferProgress({ transferId, label, children = null }) {
  const palette = usePalette();
  const percentage = useStore(getProgressStore(useSession()), (fractions) =>
    transferId in fractions ? Math.round(fractions[transferId] * 100) : null,
  );
  if (percentage === null) return children;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: palette.border }]}
    >
      <View style={[styles.track, { width: `${percentage}%`, backgroundColor: palette.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 6, borderRadius: RADII.pill } });
