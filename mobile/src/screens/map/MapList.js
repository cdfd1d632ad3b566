import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState.js';
import ScreenList from '../../components/layout/ScreenList.js';
import { useContentPadding } from '../../hooks/useContentPadding.js';
import ListHeading from '../chores/ListHeading.js';
import MemberLocationRow from './MemberLocationRow.js';
import SharingPanel from './SharingPanel.js';
import ZoneRow from './ZoneRow.js';

const SCROLL_POSITION_OPTIONS = { disabled: true };

/** The sharing switch, the members and the zones. onShow and onEditZone are optional. */
function MapList({ memberRows, zoneRows, membersById, describeMemberRow, areZonesLoaded, onShow, onEditZone }) {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();

  function renderRow({ item: { type, key: _key, ...rowProps } }) {
    if (type === 'heading') return <ListHeading {...rowProps} />;
    if (type === 'zone') return <ZoneRow {...rowProps} membersById={membersById} onShow={onShow} onEdit={onEditZone} />;
    return <MemberLocationRow {...rowProps} subtitle={describeMemberRow(rowProps)} onShow={onShow} />;
  }

  return (
    <ScreenList
      data={[
        { type: 'heading', key: 'members', title: t('location.people') },
        ...memberRows,
        { type: 'heading', key: 'zones', title: t('location.zones') },
        ...zoneRows,
      ]}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderRow}
      ListHeaderComponent={<SharingPanel />}
      ListFooterComponent={
        zoneRows.length === 0 && areZonesLoaded ? (
          <EmptyState
            iconName="shield-checkmark-outline"
            title={t('location.noZones')}
            message={t(onEditZone ? 'location.noZonesForOwner' : 'location.noZonesForMember')}
            actionLabel={t('location.addZone')}
            onAction={onEditZone}
          />
        ) : null
      }
      maintainVisibleContentPosition={SCROLL_POSITION_OPTIONS}
      contentContainerStyle={contentPadding}
    />
  );
}

export default memo(MapList);
