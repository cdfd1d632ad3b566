import { getDefaultInviteRole, INVITABLE_ROLES } from '@porchlight/common/spaces';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import Button from '../../components/Button.js';
import FormField from '../../components/forms/FormField.js';
import SubmitButton from '../../components/forms/SubmitButton.js';
import Notice from '../../components/Notice.js';
import Sheet from '../../components/overlays/Sheet.js';
import { useCopyText } from '../../hooks/useCopyText.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { createInvite, getInviteLink } from '../../store/invites.js';
import { SPACING } from '../../theme/index.js';
import CodeCard from './CodeCard.js';
import RoleField from './RoleField.js';
import { useShareInvite } from './useShareInvite.js';

const inviteSchema = v.object({ role: v.picklist(INVITABLE_ROLES) });

function CreatedInvite({ invite }) {
  const { t } = useTranslation();
  const session = useSession();
  const copyText = useCopyText();
  const shareInvite = useShareInvite();
  return (
    <>
      <CodeCard
        testID="invite-code"
        label={t('invites.unlabeled', { role: t(`role.${invite.role}`) })}
        code={invite.code}
        explanation={t('members.codeExplanation')}
      />
      <Button iconName="share-outline" label={t('invites.share')} onPress={() => shareInvite(invite)} />
      <View style={styles.buttonRow}>
        <Button
          variant="secondary"
          iconName="copy-outline"
          label={t('members.copyCode')}
          onPress={() => copyText(invite.code)}
          style={styles.button}
        />
        <Button
          variant="secondary"
          iconName="link-outline"
          label={t('invites.copyLink')}
          onPress={() => copyText(getInviteLink(session, invite))}
          style={styles.button}
        />
      </View>
    </>
  );
}

export default function InviteSheet() {
  const { t } = useTranslation();
  const session = useSession();
  const { spaceId, space } = useSpace();
  const [invite, setInvite] = useState(null);
  const form = useSchemaForm({
    schema: inviteSchema,
    defaultValues: { role: getDefaultInviteRole(space.type) },
    onSubmit: async ({ role }) => setInvite(await createInvite(session, { spaceId, role })),
  });

  return (
    <Sheet title={t('members.invite')} footer={!invite && <SubmitButton form={form} label={t('members.createCode')} />}>
      {invite ? (
        <CreatedInvite invite={invite} />
      ) : (
        <>
          <FormField form={form} name="role" as={RoleField} />
          <Notice message={t('invites.historyNotice')} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  button: { flexGrow: 1 },
});
