import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow.js';
import Sheet from '../../components/overlays/Sheet.js';
import RowGroup from '../../components/RowGroup.js';
import SpaceAvatar from '../../components/SpaceAvatar.js';
import Typography from '../../components/Typography.js';
import { useAction } from '../../hooks/useAction.js';
import { useCloseSheet, useOverlays } from '../../hooks/useOverlays.js';
import { useSession } from '../../hooks/useSession.js';
import { copyEventToSpace } from '../../store/calendar.js';

export default function CopyEventSheet({ occurrence, spaces }) {
  const { t } = useTranslation();
  const session = useSession();
  const closeSheet = useCloseSheet();
  const { showToast } = useOverlays();
  const [copyEvent, isCopying] = useAction(async (space) => {
    await copyEventToSpace(session, { occurrence, targetSpaceId: space.id });
    closeSheet();
    showToast(t('calendar.copied', { space: space.name }));
  });

  return (
    <Sheet title={t('calendar.copy')}>
      <Typography variant="secondary" tone="muted">
        {t('calendar.copyHint')}
      </Typography>
      <RowGroup>
        {spaces.map((space) => (
          <ListRow
            key={space.id}
            title={space.name}
            leading={<SpaceAvatar space={space} size={38} />}
            isDisabled={isCopying}
            onPress={() => copyEvent(space)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
