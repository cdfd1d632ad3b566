import { useCallback } from 'react';
import { i18n } from '../i18n/index.js';
import { useOverlays } from './useOverlays.js';

/** Returns a function that asks whether to discard unsaved input and resolves to the answer. */
export function useConfirmDiscard() {
  const { requestConfirmation } = useOverlays();
  return useCallback(
    () =>
      requestConfirmation({
        title: i18n.t('form.discardTitle'),
        message: i18n.t('form.discardMessage'),
        confirmLabel: i18n.t('form.discard'),
        cancelLabel: i18n.t('form.keepEditing'),
        isDestructive: true,
      }),
    [requestConfirmation],
  );
}
