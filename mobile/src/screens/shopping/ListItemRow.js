import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CheckMark from '../../components/CheckMark.js';
import IconButton from '../../components/IconButton.js';
import ListRow from '../../components/ListRow.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useServices } from '../../hooks/useRuntime.js';
import { useSession } from '../../hooks/useSession.js';
import { deleteListItem, setListItemChecked } from '../../store/shopping.js';

function ListItemRow({ item, canEdit }) {
  const { t } = useTranslation();
  const session = useSession();
  const { haptics } = useServices();
  const { showUndoToast } = useOverlays();
  const { text, checked } = item;

  function handleToggle() {
    haptics.playTick();
    setListItemChecked(session, item, !checked);
  }

  function handleDelete() {
    showUndoToast(t('state.deleted', { label: text }), deleteListItem(session, item));
  }

  return (
    <View style={styles.row}>
      <ListRow
        role="checkbox"
        aria-checked={checked}
        title={text}
        titleTone={checked ? 'muted' : 'text'}
        leading={<CheckMark isChecked={checked} />}
        disabled={!canEdit}
        onPress={handleToggle}
        style={styles.checkbox}
      />
      {canEdit && (
        <IconButton
          iconName="trash-outline"
          size={18}
          tone="muted"
          label={t('action.deleteNamed', { label: text })}
          onPress={handleDelete}
        />
      )}
    </View>
  );
}

export default memo(ListItemRow);

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' }, checkbox: { flex: 1 } });
