import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { deleteAccount } from '../../store/privacy.js';
import { useConfirmedAction } from '../members/useConfirmedAction.js';

/** Returns `[confirmDeletion, isDeleting]`. */
export function useAccountDeletion() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showToast } = useOverlays();
  return useConfirmedAction(
    {
      title: t('accountDeletion.confirmTitle'),
      message: t('accountDeletion.confirmMessage'),
      confirmLabel: t('action.delete'),
      iconName: 'trash-outline',
    },
    async () => {
      await deleteAccount(runtime);
      showToast(t('accountDeletion.requested'));
    },
  );
}
