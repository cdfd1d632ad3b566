import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MemberField from '../../components/forms/MemberField.js';
import Icon from '../../components/Icon.js';
import ListRow from '../../components/ListRow.js';
import RowGroup from '../../components/RowGroup.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useSpace } from '../../hooks/useSpace.js';
import { SPACING } from '../../theme/index.js';
import { listAssignees } from '../calendar/assignees.js';
import { describeAssignees, describeReminder } from '../calendar/describeEvents.js';
import ReminderField from '../calendar/ReminderField.js';

/** Edits `options`, the `{ assigneeIds, reminderMinutes }` of every imported event. */
export default function ImportOptionsCard({ options, allDay, onChange }) {
  const { t } = useTranslation();
  const { members } = useMembers(useSpace().spaceId);
  const [isExpanded, setIsExpanded] = useState(false);
  const summary = t('flyer.optionsSummary', {
    assignees: describeAssignees(listAssignees(options, members)),
    reminder:
      options.reminderMinutes === null ? t('flyer.noReminder') : describeReminder(options.reminderMinutes, allDay),
  });

  return (
    <RowGroup>
      <ListRow
        title={t('flyer.options')}
        subtitle={summary}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.fields}>
          <MemberField
            label={t('calendar.assignees')}
            members={members}
            isMultiple
            value={options.assigneeIds}
            onChange={(assigneeIds) => onChange({ ...options, assigneeIds })}
          />
          <ReminderField
            allDay={allDay}
            value={options.reminderMinutes}
            onChange={(reminderMinutes) => onChange({ ...options, reminderMinutes })}
          />
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.md, paddingVertical: SPACING.md } });
