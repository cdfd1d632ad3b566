import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import RowGroup from '../../components/RowGroup.js';
import Section from '../../components/Section.js';
import { useDeferredList } from '../../hooks/useDeferredList.js';
import { useDocumentList, useSession } from '../../hooks/useSession.js';
import { listSharingSwitches, selectMapAccess } from '../../store/location/sharing.js';
import { selectSpaces } from '../../store/spaces.js';
import PermissionNotices from './PermissionNotices.js';
import SharingSwitch from './SharingSwitch.js';

const FIRST_FRAME_SWITCH_COUNT = 3;

const selectMapSpaces = (state) => selectSpaces(state).filter(({ id }) => selectMapAccess(state, id) === 'granted');

export default function SharingSettings() {
  const { t } = useTranslation();
  const session = useSession();
  const spaces = useDeferredList(useDocumentList(selectMapSpaces), FIRST_FRAME_SWITCH_COUNT);
  const isSharing = useStore(session.deviceStore, () => listSharingSwitches(session).some(({ isOn }) => isOn));
  if (spaces.length === 0) return null;
  return (
    <Section title={t('location.settingsTitle')}>
      <RowGroup>
        {spaces.map((space) => (
          <SharingSwitch key={space.id} space={space} textContext="settings" />
        ))}
      </RowGroup>
      <PermissionNotices isSharing={isSharing} />
    </Section>
  );
}
