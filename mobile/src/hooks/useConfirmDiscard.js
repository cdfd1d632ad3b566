import { useTranslation } from 'react-i18next';
import { useOverlays } from './useOverlays.js';

/** Returns a function that asks whether to discard unsaved input and resolves to the answer. */
export function useConfirmDiscard() {
  const { t } = useTranslation();
  const { requestConfirmation } = useOverlays();
  return () =>
    requestConfirmation({
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('form.discard'),
      cancelLabel: t('form.keepEditing'),
      isDestructive: true,
    });
}
