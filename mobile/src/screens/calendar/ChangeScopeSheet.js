import { useTranslation } from 'react-i18next';
import ActionSheet from '../../components/overlays/ActionSheet.js';

const SCOPE_ICON_NAMES = { this: 'today-outline', following: 'play-forward-outline', all: 'repeat' };

export default function ChangeScopeSheet({ scopes, isDeletion = false, onSelect }) {
  const { t } = useTranslation();
  const actions = scopes.map((scope) => ({
    label: t(`calendar.scope.${scope}`),
    iconName: SCOPE_ICON_NAMES[scope],
    isDestructive: isDeletion,
    onPress: () => onSelect(scope),
  }));
  return (
    <ActionSheet title={t(isDeletion ? 'calendar.deleteRepeating' : 'calendar.changeRepeating')} actions={actions} />
  );
}
