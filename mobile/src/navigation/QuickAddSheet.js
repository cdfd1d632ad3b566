import { useTranslation } from 'react-i18next';
import EmptyState from '../components/EmptyState.js';
import ActionSheet from '../components/overlays/ActionSheet.js';
import Sheet from '../components/overlays/Sheet.js';
import { useAvailableFeatures } from '../hooks/useFeatures.js';
import { useOpenRoute } from '../hooks/useOpenRoute.js';
import { useOverlays } from '../hooks/useOverlays.js';
import { useSpace } from '../hooks/useSpace.js';

export default function QuickAddSheet() {
  const { t } = useTranslation();
  const spaceContext = useSpace();
  const openRoute = useOpenRoute();
  const { openSheet } = useOverlays();
  const actions = useAvailableFeatures().flatMap(({ iconName, tone, quickAddActions }) =>
    quickAddActions
      .filter(({ isAllowed }) => isAllowed?.(spaceContext) ?? true)
      .map(({ labelKey, onPress }) => ({
        label: t(labelKey),
        iconName,
        tone,
        onPress: () => onPress({ openSheet, openRoute }),
      })),
  );

  if (actions.length > 0) return <ActionSheet title={t('quickAdd.title')} actions={actions} />;
  return (
    <Sheet title={t('quickAdd.title')}>
      <EmptyState iconName="apps-outline" title={t('quickAdd.emptyTitle')} message={t('quickAdd.emptyMessage')} />
    </Sheet>
  );
}
