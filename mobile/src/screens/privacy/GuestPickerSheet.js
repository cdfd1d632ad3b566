import { useTranslation } from 'react-i18next';
import Avatar from '../../components/Avatar.js';
import ListRow from '../../components/ListRow.js';
import Sheet from '../../components/overlays/Sheet.js';
import RowGroup from '../../components/RowGroup.js';
import Typography from '../../components/Typography.js';
import { useCloseSheet } from '../../hooks/useOverlays.js';

export default function GuestPickerSheet({ spaceName, guests, onSelect }) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();

  function selectGuest(guest) {
    closeSheet();
    onSelect(guest);
  }

  return (
    <Sheet title={t('accountDeletion.promote')}>
      <Typography tone="muted">{t('accountDeletion.promotePrompt', { spaceName })}</Typography>
      <RowGroup>
        {guests.map((guest) => (
          <ListRow
            key={guest.userId}
            leading={<Avatar member={guest} size={40} />}
            title={guest.displayName}
            hasChevron
            onPress={() => selectGuest(guest)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
