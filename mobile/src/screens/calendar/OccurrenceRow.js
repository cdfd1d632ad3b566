import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon.js';
import ListRow from '../../components/ListRow.js';
import Typography from '../../components/Typography.js';
import { usePalette } from '../../hooks/useAppearance.js';
import { getEventColors, listAssignees } from './assignees.js';
import ColorStripe from './ColorStripe.js';
import { describeAssignees, describeTimeOnDate } from './describeEvents.js';

const MAX_NAME_COUNT = 3;
const MAX_LOCATION_LENGTH = 40;

function getLocationName(location) {
  const characters = [...location.split(/[,\n]/)[0]];
  return characters.slice(0, MAX_LOCATION_LENGTH).join('') + (characters.length > MAX_LOCATION_LENGTH ? '…' : '');
}

function ClashMark() {
  const { t } = useTranslation();
  return (
    <View style={styles.clashMark}>
      <Icon name="warning" size={18} tone="warning" />
      <Typography variant="badge" tone="warning" maxScale={1.3}>
        {t('calendar.clash')}
      </Typography>
    </View>
  );
}

function OccurrenceRow({ occurrence, date, timeZone, members, spaceName, hasClash = false, onPress }) {
  const palette = usePalette();
  const { event, recurrenceId } = occurrence;
  const assignees = listAssignees(event, members);
  const details = [
    describeTimeOnDate(occurrence, date, timeZone),
    assignees.length > 0 && describeAssignees(assignees, MAX_NAME_COUNT),
    spaceName ?? (event.location && getLocationName(event.location)),
  ];
  const repeatIcon = recurrenceId && <Icon name="repeat" size={16} tone="muted" />;
  return (
    <ListRow
      title={event.title}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<ColorStripe colors={getEventColors(event, members, palette)} style={styles.colorBar} />}
      trailing={hasClash ? <ClashMark /> : repeatIcon}
      onPress={() => onPress(occurrence)}
    />
  );
}

export default memo(OccurrenceRow);

const styles = StyleSheet.create({
  clashMark: { alignItems: 'center' },
  colorBar: { width: 4, alignSelf: 'stretch', borderRadius: 2 },
});
