import { membershipDefinition } from '@porchlight/common/collections';
import { getLocalTime } from '@porchlight/common/time';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Avatar from '../../components/Avatar.js';
import Card from '../../components/Card.js';
import Icon from '../../components/Icon.js';
import IconSquare from '../../components/IconSquare.js';
import Typography from '../../components/Typography.js';
import { usePalette } from '../../hooks/useAppearance.js';
import { useCollection } from '../../hooks/useCollection.js';
import { useAllFeatures } from '../../hooks/useFeatures.js';
import { useServices } from '../../hooks/useRuntime.js';
import { describeNotification } from '../../i18n/describeNotification.js';
import { formatTime } from '../../i18n/formatDates.js';
import { RADII, SPACING } from '../../theme/index.js';

function ActorAvatar({ actor, moduleId }) {
  const palette = usePalette();
  const { iconName = 'notifications', tone = 'accent' } = useAllFeatures().find(({ id }) => id === moduleId) ?? {};
  if (!actor) return <IconSquare iconName={iconName} tone={tone} isRound />;
  return (
    <View>
      <Avatar member={actor} size={44} />
      <View style={[styles.moduleBadge, { backgroundColor: palette[tone], borderColor: palette.card }]}>
        <Icon name={iconName} size={11} tone="card" />
      </View>
    </View>
  );
}

function InboxRow({ notification, space, isUnread, timeZone, onOpen }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { clock } = useServices();
  const { id, spaceId, moduleId, actorId, linkPath, createdAt } = notification;
  const memberships = useCollection(spaceId, membershipDefinition);
  const { title, body } = describeNotification(notification, { memberships, space, now: clock.now(), timeZone });
  const metadata = t('notifications.metadata', {
    spaceName: space.name,
    time: formatTime(getLocalTime(createdAt, timeZone)),
  });

  return (
    <View>
      <Card
        aria-label={t(isUnread ? 'notifications.unreadRowLabel' : 'notifications.rowLabel', { title, body, metadata })}
        onPress={() => onOpen({ linkPath, notificationId: id })}
        style={[styles.row, isUnread && { borderColor: palette.accentBorder }]}
      >
        <View style={styles.textColumn}>
          <Typography variant={isUnread ? 'button' : 'message'} numberOfLines={3}>
            {title}
          </Typography>
          <Typography variant="secondary" tone={isUnread ? 'secondary' : 'muted'}>
            {body}
          </Typography>
          <Typography variant="metadata" tone={isUnread ? 'accent' : 'muted'} style={styles.metadata}>
            {metadata}
          </Typography>
        </View>
        <View style={[styles.unreadDot, isUnread && { backgroundColor: palette.accent }]} />
      </Card>
      <View style={styles.avatarArea}>
        <ActorAvatar actor={memberships.documentsById.get(actorId)} moduleId={moduleId} />
      </View>
    </View>
  );
}

export default memo(InboxRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', padding: 14, paddingLeft: 70, marginBottom: SPACING.sm },
  // Drawn over the button, so that the initial is not part of its visible label.
  avatarArea: { position: 'absolute', top: 15, left: 15, pointerEvents: 'none' },
  moduleBadge: {
    position: 'absolute',
    right: -5,
    bottom: -5,
    width: 22,
    height: 22,
    borderWidth: 2,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  textColumn: { flex: 1, gap: 2 },
  metadata: { marginTop: 2 },
  unreadDot: { width: 8, height: 8, marginTop: 6, borderRadius: RADII.pill },
});
