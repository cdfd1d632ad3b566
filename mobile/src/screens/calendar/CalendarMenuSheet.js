import { useTranslation } from 'react-i18next';
import FeatureSlot from '../../components/FeatureSlot.js';
import ActionSheet from '../../components/overlays/ActionSheet.js';
import { useAction } from '../../hooks/useAction.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useSession } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { exportCalendarFile } from '../../store/calendarFiles.js';
import ImportCalendarSheet from './ImportCalendarSheet.js';
import { useCanEditEvents } from './useCanEditEvents.js';

export default function CalendarMenuSheet() {
  const { t } = useTranslation();
  const session = useSession();
  const { space } = useSpace();
  const { openSheet } = useOverlays();
  const canEdit = useCanEditEvents();
  const [exportFile] = useAction(() => exportCalendarFile(session, space));
  const [pickFile] = useAction(async () => {
    const [file] = await session.services.pickers.pickFiles();
    if (file) openSheet(ImportCalendarSheet, { file });
  });
  const actions = [
    canEdit && {
      label: t('calendarFiles.import'),
      description: t('calendarFiles.importDescription'),
      iconName: 'download-outline',
      onPress: pickFile,
    },
    {
      label: t('calendarFiles.export'),
      description: t('calendarFiles.exportDescription'),
      iconName: 'share-outline',
      tone: 'blue',
      onPress: exportFile,
    },
  ];

  return (
    <ActionSheet title={t('calendar.menu')} actions={actions.filter(Boolean)}>
      <FeatureSlot name="calendarMenu" />
    </ActionSheet>
  );
}
