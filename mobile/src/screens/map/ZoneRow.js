import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton.js';
import ListRow from '../../components/ListRow.js';
import { useSession } from '../../hooks/useSession.js';
import { describeZone } from './describeLocations.js';

/** onShow is undefined where there is no map, and onEdit for everyone but the owner. */
function ZoneRow({ zone, membersById, onShow, onEdit }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const watchesUser = zone.watchedUserIds.includes(userId);
  return (
    <View style={styles.container}>
      <ListRow
        iconName={watchesUser ? 'eye' : 'shield-checkmark'}
        iconTone={watchesUser ? 'information' : 'accent'}
        title={zone.name}
        subtitle={describeZone(zone, { membersById, userId })}
        onPress={onShow && (() => onShow([zone]))}
        style={styles.row}
      />
      {onEdit && (
        <IconButton
          iconName="create-outline"
          size={20}
          tone="muted"
          label={t('location.editNamedZone', { zoneName: zone.name })}
          onPress={() => onEdit(zone)}
        />
      )}
    </View>
  );
}

export default memo(ZoneRow);

const styles = StyleSheet.create({ container: { flexDirection: 'row', alignItems: 'center' }, row: { flex: 1 } });
