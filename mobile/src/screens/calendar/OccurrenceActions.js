import { listChangeScopes } from '@porchlight/common/calendar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import { useAction } from '../../hooks/useAction.js';
import { useTextScale } from '../../hooks/useAppearance.js';
import { useCloseSheet, useOverlays } from '../../hooks/useOverlays.js';
import { useSession } from '../../hooks/useSession.js';
import { deleteOccurrence } from '../../store/calendar.js';
import { SPACING } from '../../theme/index.js';
import ChangeScopeSheet from './ChangeScopeSheet.js';
import EditOccurrenceSheet from './EditOccurrenceSheet.js';

export default function OccurrenceActions({ occurrence, series }) {
  const { t } = useTranslation();
  const session = useSession();
  const closeSheet = useCloseSheet();
  const { openSheet, showUndoToast } = useOverlays();
  const textScale = useTextScale();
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

  const buttonStyle = [styles.button, { flexBasis: 96 * textScale }];
  return (
    <View style={styles.row}>
      <Button
        variant="dangerText"
        iconName="trash-outline"
        label={t('action.delete')}
        onPress={handleDelete}
        style={buttonStyle}
      />
      <Button iconName="create-outline" label={t('action.edit')} onPress={handleEdit} style={buttonStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
