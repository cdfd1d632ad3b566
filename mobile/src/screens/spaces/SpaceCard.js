import { isModuleAvailable } from '@porchlight/common/modules';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Badge from '../../components/Badge.js';
import Card from '../../components/Card.js';
import ListRow from '../../components/ListRow.js';
import SpaceAvatar from '../../components/SpaceAvatar.js';
import { useAllFeatures } from '../../hooks/useFeatures.js';
import { useOpenRoute } from '../../hooks/useOpenRoute.js';
import { useDeviceValue, useDocumentState } from '../../hooks/useSession.js';
import { LAST_SPACE_KEY, selectOwnMembership } from '../../store/spaces.js';

export default function SpaceCard({ space }) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const isLastUsed = useDeviceValue(LAST_SPACE_KEY) === space.id;
  const membership = useDocumentState((state) => selectOwnMembership(state, space.id));
  const { useBadgeCount } = useAllFeatures().find(({ id }) => id === 'chat');
  const messageCount = useBadgeCount(space.id);
  const count = isModuleAvailable('chat', { space, membership }) ? messageCount : 0;
  const subtitle = `${t(`spaceType.${space.type}`)} · ${t(`role.${membership.role}`)}`;
  const label = `${space.name}, ${subtitle}`;

  return (
    <Card
      aria-label={count > 0 ? t('state.withUnreadCount', { label, count }) : label}
      isHighlighted={isLastUsed}
      onPress={() => openRoute('SpaceHome', { spaceId: space.id })}
      style={styles.card}
    >
      <ListRow
        leading={<SpaceAvatar space={space} />}
        title={space.name}
        subtitle={subtitle}
        trailing={<Badge count={count} />}
        hasChevron
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 2 } });
