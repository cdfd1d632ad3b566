import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useAction } from './useAction.js';
import { useOverlays } from './useOverlays.js';

export function useCopyText() {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const [copyText] = useAction(async (text) => {
    await setStringAsync(text);
    showToast(t('state.copied'));
  });
  return copyText;
}
