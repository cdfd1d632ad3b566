import { getDefaultInviteRole, INVITABLE_ROLES } from '@porchlight/common/spaces';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import RadioListField from '../../components/forms/RadioListField.js';
import Sheet from '../../components/overlays/Sheet.js';
import Typography from '../../components/Typography.js';
import { useAction } from '../../hooks/useAction.js';
import { useCopyText } from '../../hooks/useCopyText.js';
import { useSession } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { createInvite } from '../../store/invites.js';

export default function InviteSheet() {
  const { t } = useTranslation();
  const session = useSession();
  const { spaceId, space } = useSpace();
  const copyText = useCopyText();
  const [role, setRole] = useState(getDefaultInviteRole(space.type));
  const [invite, setInvite] = useState(null);
  const [handleCreate, isCreating] = useAction(async () => setInvite(await createInvite(session, { spaceId, role })));
  const roleOptions = INVITABLE_ROLES.map((value) => ({
    value,
    label: t(`role.${value}`),
    description: t(`role.${value}.description`),
  }));

  return (
    <Sheet title={t('members.invite')}>
      {invite ? (
        <Card>
          <Typography testID="invite-code" selectable variant="code" align="center">
            {invite.code}
          </Typography>
          <Typography variant="secondary" tone="muted" align="center">
            {t('members.codeExplanation')}
          </Typography>
          <Button
            isCompact
            iconName="copy-outline"
            label={t('members.copyCode')}
            onPress={() => copyText(invite.code)}
          />
        </Card>
      ) : (
        <>
          <RadioListField label={t('members.role')} options={roleOptions} value={role} onChange={setRole} />
          <Button label={t('members.createCode')} isBusy={isCreating} onPress={handleCreate} />
        </>
      )}
    </Sheet>
  );
}
