import { findSeriesRepeat } from '@porchlight/common/calendar';
import { getOffsetMs } from '@porchlight/common/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card.js';
import IconSquare from '../../components/IconSquare.js';
import Typography from '../../components/Typography.js';
import { useCurrentMinute } from '../../hooks/useClock.js';
import { useMembers } from '../../hooks/useMembers.js';
import { formatInstant } from '../../i18n/formatDates.js';
import { SPACING } from '../../theme/index.js';
import { listAssignees } from './assignees.js';
import {
  capitalizeText,
  describeAssignees,
  describeOccurrenceTime,
  describeReminder,
  describeTimeZone,
} from './describeEvents.js';
import { describeRepeat } from './describeRepeats.js';

function DetailRow({ iconName, tone, text, caption }) {
  return (
    <View style={styles.row}>
      <IconSquare iconName={iconName} tone={tone} size={34} />
      <View style={styles.textColumn}>
        <Typography variant="message" selectable>
          {text}
        </Typography>
        {Boolean(caption) && (
          <Typography variant="secondary" tone="muted">
            {caption}
          </Typography>
        )}
      </View>
    </View>
  );
}

export default function OccurrenceDetails({ occurrence, series, timeZone }) {
  const { t } = useTranslation();
  const { event, allDay, startMs, recurrenceId } = occurrence;
  const now = useCurrentMinute();
  const { members, membersById } = useMembers(event.spaceId);
  const editorName = membersById.get(event.updatedBy)?.displayName ?? t('member.former');
  const isThisYear = occurrence.startDate.startsWith(String(new Date(now).getFullYear()));
  const ownZoneTime =
    getOffsetMs(startMs, event.timeZone) !== getOffsetMs(startMs, timeZone) &&
    t('calendar.timeInZone', {
      time: describeOccurrenceTime(occurrence, event.timeZone),
      zone: describeTimeZone(event.timeZone),
    });

  return (
    <>
      <Card>
        <DetailRow
          iconName="time"
          text={capitalizeText(describeOccurrenceTime(occurrence, timeZone, isThisYear ? 'short' : 'shortWithYear'))}
          caption={allDay ? t('calendar.allDay') : ownZoneTime}
        />
        {series && <DetailRow iconName="repeat" text={describeRepeat(findSeriesRepeat(series, recurrenceId))} />}
        <DetailRow iconName="people" tone="blue" text={describeAssignees(listAssignees(event, members))} />
        {event.location && <DetailRow iconName="location" tone="success" text={event.location} />}
        {event.reminderMinutes !== null && (
          <DetailRow iconName="notifications" tone="warning" text={describeReminder(event.reminderMinutes, allDay)} />
        )}
        {event.note && <DetailRow iconName="document-text" tone="information" text={event.note} />}
      </Card>
      <Typography variant="metadata" tone="muted" align="center">
        {t('calendar.lastChanged', { name: editorName, time: formatInstant(event.editedAt, { now, timeZone }) })}
      </Typography>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  textColumn: { flex: 1, justifyContent: 'center' },
});
