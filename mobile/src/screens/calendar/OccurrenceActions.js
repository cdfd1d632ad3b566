import { listChangeScopes } from '@porchlight/common/calendar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import { useAction } from '../../hooks/useAction.js';
import { useCloseSheet, useOverlays } from '../../hooks/useOverlays.js';
import { useDocumentList, useSession } from '../../hooks/useSession.js';
import { deleteOccurrence, selectCopyTargetSpaces } from '../../store/calendar.js';
import { SPACING } from '../../theme/index.js';
import ChangeScopeSheet from './ChangeScopeSheet.js';
import CopyEventSheet from './CopyEventSheet.js';
import EditOccurrenceSheet from './EditOccurrenceSheet.js';

export default function OccurrenceActions({ occurrence, series }) {
  const { t } = useTranslation();
  const session = useSession();
  const closeSheet = useCloseSheet();
  const { openSheet, showUndoToast } = useOverlays();
  const spaces = useDocumentList((state) => selectCopyTargetSpaces(state, occurrence.event.spaceId));
  const [deleteInScope] = useAction((scope) => {
    closeSheet();
    showUndoToast(t('state.deleted', { label: occurrence.title }), deleteOccurrence(session, { occurrence, scope }));
  });

  function handleEdit() {
    closeSheet();
    openSheet(EditOccurrenceSheet, { occurrence, series });
  }

  function handleDelete() {
    if (!series) deleteInScope('this');
    else
      openSheet(ChangeScopeSheet, {
        scopes: listChangeScopes(occurrence, series),
        isDeletion: true,
        onSelect: deleteInScope,
      });
  }

  return (
    <View style={styles.actions}>
      <Button iconName="create-outline" label={t('action.edit')} onPress={handleEdit} />
      {spaces.length > 0 && (
        <Button
          variant="secondary"
          iconName="copy-outline"
          label={t('calendar.copy')}
          onPress={() => openSheet(CopyEventSheet, { occurrence, spaces })}
        />
      )}
      <Button variant="dangerText" iconName="trash-outline" label={t('action.delete')} onPress={handleDelete} />
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.sm } });
