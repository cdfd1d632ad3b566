import { useStore } from 'zustand';
import ProgressBar from '../../components/ProgressBar.js';
import { useSession } from '../../hooks/useSession.js';
import { getProgressStore } from '../../store/chat/transferProgress.js';

/** A progress bar for the transfer transferId. It shows `children` while that transfer is not running. */
export default function TransferProgress({ transferId, label, children = null }) {
  const percentage = useStore(getProgressStore(useSession()), (fractions) =>
    transferId in fractions ? Math.round(fractions[transferId] * 100) : null,
  );
  return percentage === null ? children : <ProgressBar label={label} value={percentage} />;
}
