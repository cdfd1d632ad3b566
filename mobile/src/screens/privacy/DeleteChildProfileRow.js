import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow.js';
import { useCloseSheet } from '../../hooks/useOverlays.js';
import { useSession } from '../../hooks/useSession.js';
import { deleteChildProfile } from '../../store/privacy.js';
import { useConfirmedAction } from '../members/useConfirmedAction.js';

export default function DeleteChildProfileRow({ member, isDisabled }) {
  const { t } = useTranslation();
  const session = useSession();
  const closeSheet = useCloseSheet();
  const [handleDelete, isDeleting] = useConfirmedAction(
    {
      title: t('childDeletion.confirmTitle', { name: member.displayName }),
      message: t('childDeletion.confirmMessage'),
      confirmLabel: t('action.delete'),
      iconName: 'trash-outline',
    },
    async () => {
      await deleteChildProfile(session, member);
      closeSheet();
    },
  );

  return (
    <ListRow
      iconName="trash"
      iconTone="error"
      titleTone="error"
      title={t('childDeletion.title')}
      subtitle={t('childDeletion.hint')}
      isDisabled={isDisabled || isDeleting}
      onPress={handleDelete}
    />
  );
}
