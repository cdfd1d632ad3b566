import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useSession } from '../../hooks/useSession.js';
import { shiftListItem } from '../../store/shopping.js';

/** Returns Move up and Move down, the alternatives to a drag, as `{ name, label, iconName, onPress }`. */
export function useMoveActions(item) {
  const { t } = useTranslation();
  const session = useSession();

  function shiftItem(indexOffset) {
    const { index, itemCount } = shiftListItem(session, item, indexOffset);
    AccessibilityInfo.announceForAccessibility(t('list.moved', { text: item.text, number: index + 1, itemCount }));
  }

  if (item.checked) return [];
  return [
    { name: 'moveUp', label: t('list.moveUp'), iconName: 'arrow-up', onPress: () => shiftItem(-1) },
    { name: 'moveDown', label: t('list.moveDown'), iconName: 'arrow-down', onPress: () => shiftItem(1) },
  ];
}
