import { useTranslation } from 'react-i18next';
import SpaceProvider from '../../context/SpaceProvider.js';
import { useDeferredList } from '../../hooks/useDeferredList.js';
import { useDocumentList } from '../../hooks/useSession.js';
import { selectSpaces } from '../../store/spaces.js';
import OpenChoresSection from './OpenChoresSection.js';

const FIRST_FRAME_SPACE_COUNT = 3;

export default function MyDayChores() {
  const { t } = useTranslation();
  const spaces = useDocumentList(selectSpaces).filter(({ enabledModules }) => enabledModules.includes('chores'));
  return useDeferredList(spaces, FIRST_FRAME_SPACE_COUNT).map(({ id, name }) => (
    <SpaceProvider key={id} spaceId={id}>
      <OpenChoresSection title={t('chores.inSpace', { spaceName: name })} isTodayOnly />
    </SpaceProvider>
  ));
}
