import { useAction } from '../../hooks/useAction.js';
import { useSession } from '../../hooks/useSession.js';
import { exportUserData } from '../../store/privacy.js';

/** Returns `[exportData, isExporting]`. */
export function useDataExport() {
  const session = useSession();
  return useAction(() => exportUserData(session));
}
