import { addMonthsToDate, getMonthStartDate, isNavigableDate } from '@porchlight/common/calendar';
import { eventDefinition } from '@porchlight/common/collections';
import { addDaysToDate } from '@porchlight/common/time';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MemberField from '../../components/forms/MemberField.js';
import IconButton from '../../components/IconButton.js';
import ScreenLayout from '../../components/layout/ScreenLayout.js';
import { useDeviceTimeZone, useToday } from '../../hooks/useClock.js';
import { useCollection } from '../../hooks/useCollection.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useOpenRoute } from '../../hooks/useOpenRoute.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useDeviceValue, useSession } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { setDeviceValue } from '../../store/deviceValues.js';
import { SPACING } from '../../theme/index.js';
import AgendaView from './AgendaView.js';
import CalendarMenuSheet from './CalendarMenuSheet.js';
import EventFormSheet from './EventFormSheet.js';
import MonthView from './MonthView.js';
import OccurrenceSheet from './OccurrenceSheet.js';
import PeriodBar from './PeriodBar.js';
import { useCanEditEvents } from './useCanEditEvents.js';
import { usePrecomputedMonth } from './usePrecomputedMonth.js';
import ViewSelector from './ViewSelector.js';
import WeekView from './WeekView.js';

const VIEW_COMPONENTS = { month: MonthView, week: WeekView, agenda: AgendaView };
const VIEW_NAME_KEY = { name: 'calendarView' };

/** Returns the date to select in the next period (direction 1) or the previous one (direction -1). */
function getAdjacentDate({ viewName, selectedDate, today }, direction) {
  if (viewName === 'week') return addDaysToDate(selectedDate, 7 * direction);
  const monthStartDate = getMonthStartDate(addMonthsToDate(selectedDate, direction));
  return monthStartDate === getMonthStartDate(today) ? today : monthStartDate;
}

/** route.params.date is the selected date, which follows today while it is unset. eventId opens an occurrence. */
export default function CalendarScreen({ route, navigation }) {
  const { t } = useTranslation();
  const session = useSession();
  const { spaceId } = useSpace();
  const openRoute = useOpenRoute();
  const { openSheet } = useOverlays();
  const canEdit = useCanEditEvents();
  const { members, membersById } = useMembers(spaceId);
  const { documents, loadState } = useCollection(spaceId, eventDefinition);
  const today = useToday(useDeviceTimeZone());
  const viewName = useDeviceValue(VIEW_NAME_KEY) ?? 'month';
  const [filterId, setFilterId] = useState(null);
  const { date, eventId } = route.params ?? {};
  const selectedDate = isNavigableDate(date) ? date : today;
  // While a large calendar loads, its view holds the preview, which is complete from this month on.
  const isInPreview = documents.length > 0 && selectedDate >= getMonthStartDate(today);
  const memberId = membersById.has(filterId) ? filterId : null;
  const CalendarView = VIEW_COMPONENTS[viewName];
  usePrecomputedMonth(getAdjacentDate({ viewName, selectedDate, today }, 1));

  useEffect(() => {
    if (!eventId) return;
    openSheet(OccurrenceSheet, { eventId, date });
    navigation.setParams({ eventId: undefined });
  }, [eventId, date, openSheet, navigation]);

  const selectDate = useCallback(
    (newDate) => navigation.setParams({ date: newDate === today ? undefined : newDate }),
    [navigation, today],
  );

  const stepPeriod = (direction) => selectDate(getAdjacentDate({ viewName, selectedDate, today }, direction));

  function addEvent(start) {
    openSheet(EventFormSheet, {
      initialValues: { ...start, assigneeIds: memberId ? [memberId] : [] },
      onCreated: selectDate,
    });
  }

  const actions = (
    <>
      {canEdit && (
        <IconButton iconName="camera-outline" label={t('calendar.scanFlyer')} onPress={() => openRoute('FlyerScan')} />
      )}
      <IconButton
        iconName="ellipsis-horizontal"
        label={t('calendar.menu')}
        onPress={() => openSheet(CalendarMenuSheet)}
      />
      {canEdit && (
        <IconButton
          iconName="add"
          isFilled
          label={t('calendar.addEvent')}
          onPress={() => addEvent({ date: selectedDate })}
        />
      )}
    </>
  );

  return (
    <ScreenLayout title={t('calendar.title')} actions={actions} loadState={isInPreview ? 'ready' : loadState}>
      <ViewSelector
        viewNames={Object.keys(VIEW_COMPONENTS)}
        value={viewName}
        onChange={(name) => setDeviceValue(session, VIEW_NAME_KEY, name)}
      />
      {members.length > 1 && (
        <MemberField
          label={t('calendar.memberFilter')}
          isLabelHidden
          isScrollable
          members={members}
          leadingOptions={[{ value: null, label: t('member.everyone') }]}
          value={memberId}
          onChange={setFilterId}
          style={styles.filter}
        />
      )}
      <PeriodBar
        unit={viewName === 'week' ? 'week' : 'month'}
        selectedDate={selectedDate}
        today={today}
        onSelectDate={selectDate}
        onStep={stepPeriod}
      />
      <View style={styles.view}>
        <CalendarView
          selectedDate={selectedDate}
          memberId={memberId}
          onSelectDate={selectDate}
          onStep={stepPeriod}
          onAddEvent={canEdit ? addEvent : undefined}
        />
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ filter: { paddingLeft: SPACING.lg }, view: { flex: 1, overflow: 'hidden' } });
