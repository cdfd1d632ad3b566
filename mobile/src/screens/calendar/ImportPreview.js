import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ListRow from '../../components/ListRow.js';
import Pill from '../../components/Pill.js';
import Section from '../../components/Section.js';
import { useDeviceTimeZone } from '../../hooks/useClock.js';
import { SPACING } from '../../theme/index.js';
import { describeOccurrenceTime } from './describeEvents.js';
import ExpandableRowGroup from './ExpandableRowGroup.js';

const INITIAL_ROW_COUNT = 3;
const OPERATION_TONES = { create: 'success', update: 'blue', delete: 'error' };

/** `plan` comes from readCalendarFile. */
export default function ImportPreview({ plan: { changes, unchangedCount, warnings } }) {
  const { t } = useTranslation();
  const timeZone = useDeviceTimeZone();
  const changeGroups = Object.keys(OPERATION_TONES)
    .map((operation) => ({ operation, items: changes.filter((change) => change.operation === operation) }))
    .filter(({ items }) => items.length > 0);

  function renderChange({ event, fields }) {
    const newEvent = { ...event, ...fields };
    const details = [
      describeOccurrenceTime(newEvent, timeZone, 'shortWithYear'),
      newEvent.rrule && t('calendarFiles.repeats'),
      newEvent.isCancelled && t('calendarFiles.cancelledOccurrence'),
    ];
    return <ListRow key={event.id} title={newEvent.title} subtitle={details.filter(Boolean).join(' · ')} />;
  }

  function renderWarning({ code, title, lineNumber, params }, index) {
    return (
      <ListRow
        key={index}
        title={title ?? t('calendarFiles.line', { lineNumber })}
        subtitle={t(`calendarFiles.warning.${code}`, { replace: params })}
      />
    );
  }

  function renderSection(titleKey, items, renderItem) {
    if (items.length === 0) return null;
    return (
      <Section key={titleKey} title={t(titleKey)}>
        <ExpandableRowGroup
          aria-label={t(titleKey)}
          items={items}
          initialCount={INITIAL_ROW_COUNT}
          renderItem={renderItem}
        />
      </Section>
    );
  }

  const skippedItems = warnings.filter(({ isSkipped }) => isSkipped);
  return (
    <>
      <View style={styles.counts}>
        {changeGroups.map(({ operation, items }) => (
          <Pill
            key={operation}
            tone={OPERATION_TONES[operation]}
            label={t(`calendarFiles.count.${operation}`, { count: items.length })}
          />
        ))}
        {unchangedCount > 0 && (
          <Pill tone="muted" label={t('calendarFiles.count.unchanged', { count: unchangedCount })} />
        )}
        {skippedItems.length > 0 && (
          <Pill tone="warning" label={t('calendarFiles.count.skipped', { count: skippedItems.length })} />
        )}
      </View>
      {changeGroups.map(({ operation, items }) =>
        renderSection(`calendarFiles.section.${operation}`, items, renderChange),
      )}
      {renderSection('calendarFiles.section.skipped', skippedItems, renderWarning)}
      {renderSection(
        'calendarFiles.section.adjusted',
        warnings.filter(({ isSkipped }) => !isSkipped),
        renderWarning,
      )}
    </>
  );
}

const styles = StyleSheet.create({ counts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm } });
