import { usePreventRemove, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../components/Button.js';
import Divider from '../../components/Divider.js';
import IconButton from '../../components/IconButton.js';
import ScreenLayout from '../../components/layout/ScreenLayout.js';
import { useAction } from '../../hooks/useAction.js';
import { useDeviceTimeZone, useToday } from '../../hooks/useClock.js';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useSession } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { importScanDrafts } from '../../store/flyer.js';
import { SPACING } from '../../theme/index.js';
import DraftCard from './DraftCard.js';
import DraftListHeader from './DraftListHeader.js';
import ImportOptionsCard from './ImportOptionsCard.js';
import { useDraftRows } from './useDraftRows.js';

/** onImported receives the date of the earliest imported event. */
export default function DraftReview({ scan, events, loadState, onReset, onImported }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const { spaceId } = useSpace();
  const { showUndoToast } = useOverlays();
  const confirmDiscard = useConfirmDiscard();
  const { bottom } = useSafeAreaInsets();
  const timeZone = useDeviceTimeZone();
  const today = useToday(timeZone);
  const { rows, setChoice, replaceDrafts, hasEdits } = useDraftRows(scan.drafts, events, { timeZone, today });
  const [options, setOptions] = useState({ assigneeIds: [], reminderMinutes: null });
  const isImportedRef = useRef(false);
  const selectedRows = rows.filter(({ selected }) => selected);
  const count = selectedRows.length;
  const hasUnsavedInput = hasEdits || (Boolean(scan.text) && count > 0);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isImportedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  async function handleReset() {
    if (!hasUnsavedInput || (await confirmDiscard())) onReset();
  }

  const [handleImport] = useAction(() => {
    if (isImportedRef.current) return;
    const undoImport = importScanDrafts(session, { spaceId, rows: selectedRows, timeZone, ...options });
    isImportedRef.current = true;
    session.services.haptics.playSuccess();
    const isUpdate = selectedRows.every(({ updatedEvent }) => updatedEvent);
    showUndoToast(isUpdate ? t('flyer.updated', { count }) : t('flyer.imported', { count }), undoImport);
    onImported(selectedRows.map(({ draft }) => draft.timing.start.slice(0, 10)).sort()[0]);
  });

  return (
    <ScreenLayout
      title={t('flyer.title')}
      loadState={loadState}
      actions={<IconButton iconName="camera-outline" label={t('flyer.scanAgain')} onPress={handleReset} />}
    >
      <FlashList
        data={rows}
        keyExtractor={({ draft }) => draft.id}
        renderItem={({ item }) => (
          <DraftCard {...item} today={today} timeZone={timeZone} onChoose={setChoice} onReplace={replaceDrafts} />
        )}
        ListHeaderComponent={
          <DraftListHeader image={scan.image} rows={rows} today={today} onChoose={setChoice} onReplace={replaceDrafts}>
            <ImportOptionsCard
              options={options}
              allDay={rows.every(({ draft }) => draft.timing.allDay)}
              onChange={setOptions}
            />
          </DraftListHeader>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
      <Divider />
      <View style={[styles.footer, { paddingBottom: bottom + SPACING.md }]}>
        <Button
          label={count > 0 ? t('flyer.import', { count }) : t('flyer.importNone')}
          isDisabled={count === 0}
          onPress={handleImport}
        />
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACING.lg },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
