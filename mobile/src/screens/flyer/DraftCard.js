import { getEventTiming } from '@porchlight/common/calendar';
import { isScanDraftPast, moveScanDraftToDate, moveScanDraftToNextYear } from '@porchlight/common/flyer';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card.js';
import CheckMark from '../../components/CheckMark.js';
import ChipField from '../../components/forms/ChipField.js';
import IconButton from '../../components/IconButton.js';
import ListRow from '../../components/ListRow.js';
import Notice from '../../components/Notice.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { formatDate } from '../../i18n/formatDates.js';
import { SPACING } from '../../theme/index.js';
import { describeDoubt, describeDraftTime } from './describeDrafts.js';
import DraftFormSheet from './DraftFormSheet.js';
import DraftNotice from './DraftNotice.js';

function MoveNotice({ draft, event, today, timeZone, choice, onChange }) {
  const { t } = useTranslation();
  const message = t('flyer.moved', {
    previousTime: describeDraftTime({ ...draft, timing: getEventTiming(event, timeZone) }, today),
    newTime: describeDraftTime(draft, today),
  });
  const options = [
    { value: 'update', label: t('flyer.updateEvent') },
    { value: 'add', label: t('flyer.keepBoth') },
  ];
  return (
    <Notice message={message}>
      <ChipField label={draft.title} isLabelHidden options={options} value={choice} onChange={onChange} />
    </Notice>
  );
}

function DoubtNotices({ draft, today, onReplace }) {
  const { t } = useTranslation();
  return (
    <>
      {isScanDraftPast(draft, today) && (
        <DraftNotice
          message={t('flyer.past')}
          actionLabel={t('flyer.useNextYear')}
          onAction={() => onReplace([moveScanDraftToNextYear(draft)])}
        />
      )}
      {draft.doubts.map((doubt) => (
        <DraftNotice
          key={doubt.code}
          message={describeDoubt(doubt, draft)}
          actionLabel={
            doubt.alternativeDate && t('flyer.useDate', { date: formatDate(doubt.alternativeDate, 'dayAndMonth') })
          }
          onAction={() => onReplace([moveScanDraftToDate(draft, doubt.alternativeDate)])}
        />
      ))}
    </>
  );
}

function DraftCard({ draft, match, selected, updatedEvent, today, timeZone, onChoose, onReplace }) {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const handleChoose = (choice) => onChoose([draft.id], choice);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ListRow
          role="checkbox"
          aria-checked={selected}
          title={draft.title}
          titleTone={selected ? 'text' : 'muted'}
          subtitle={[describeDraftTime(draft, today), draft.location].filter(Boolean).join('\n')}
          leading={<CheckMark isChecked={selected} />}
          onPress={() => handleChoose(selected ? 'skip' : 'select')}
          style={styles.checkbox}
        />
        <IconButton
          iconName="create-outline"
          size={20}
          tone="accent"
          label={t('flyer.editNamed', { title: draft.title })}
          onPress={() => openSheet(DraftFormSheet, { draft, onSave: (newDraft) => onReplace([newDraft]) })}
        />
      </View>
      {match?.kind === 'moved' && (
        <MoveNotice
          draft={draft}
          event={match.event}
          today={today}
          timeZone={timeZone}
          choice={selected && (updatedEvent ? 'update' : 'add')}
          onChange={handleChoose}
        />
      )}
      {match?.kind === 'duplicate' ? (
        <Notice tone="success" message={t('flyer.duplicate')} />
      ) : (
        <DoubtNotices draft={draft} today={today} onReplace={onReplace} />
      )}
    </Card>
  );
}

export default memo(DraftCard);

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md, marginBottom: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  checkbox: { flex: 1, minHeight: 44, paddingVertical: 0, paddingLeft: SPACING.xs },
});
