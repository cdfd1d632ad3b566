import { titleSchema } from '@porchlight/common/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { createChildProfile } from '../../store/members.js';
import NameSheet from '../settings/NameSheet.js';

export default function NewChildProfileSheet() {
  const { t } = useTranslation();
  const session = useSession();
  const { spaceId } = useSpace();
  const [userId] = useState(() => session.services.createId());
  return (
    <NameSheet
      title={t('childProfile.add')}
      explanation={t('childProfile.explanation')}
      submitLabel={t('childProfile.create')}
      nameSchema={titleSchema}
      onSave={(displayName) => createChildProfile(session, { spaceId, userId, displayName })}
    />
  );
}
