import { titleSchema } from '@porchlight/common/schemas';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import FormField from '../../components/forms/FormField.js';
import FormSheet from '../../components/forms/FormSheet.js';
import RowGroup from '../../components/RowGroup.js';
import SwitchRow from '../../components/SwitchRow.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useCloseSheet } from '../../hooks/useOverlays.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../hooks/useSession.js';
import { updateMembership } from '../../store/members.js';
import AvatarButton from '../settings/AvatarButton.js';
import ChildDeviceRows from './ChildDeviceRows.js';
import ColorField from './ColorField.js';
import MemberActionRows from './MemberActionRows.js';
import RoleField from './RoleField.js';

const memberSchema = v.looseObject({ displayName: titleSchema });

function MapAccessField({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <SwitchRow
        label={t('members.canViewMap')}
        subtitle={t('members.canViewMapDescription')}
        value={value}
        onChange={onChange}
      />
    </RowGroup>
  );
}

/** The owner's form for one member. */
export default function MemberSheet({ initialMember }) {
  const { t } = useTranslation();
  const session = useSession();
  const closeSheet = useCloseSheet();
  const { spaceId, userId, displayName, role, color, canViewMap, isChildProfile } = initialMember;
  const member = useMembers(spaceId).membersById.get(userId) ?? initialMember;
  const form = useSchemaForm({
    schema: memberSchema,
    defaultValues: { displayName, role, color, canViewMap },
    async onSubmit(values) {
      await updateMembership(session, initialMember, values);
      closeSheet();
    },
  });
  const selectedRole = useWatch({ control: form.control, name: 'role' });

  return (
    <FormSheet title={member.displayName} form={form}>
      {isChildProfile && (
        <>
          <AvatarButton member={member} />
          <ChildDeviceRows member={member} />
          <FormField
            form={form}
            name="displayName"
            label={t('settings.name')}
            autoCapitalize="words"
            onSubmitEditing={form.submitForm}
          />
        </>
      )}
      {!isChildProfile && role !== 'owner' && <FormField form={form} name="role" as={RoleField} />}
      {selectedRole === 'guest' && <FormField form={form} name="canViewMap" as={MapAccessField} />}
      <FormField form={form} name="color" as={ColorField} />
      {role !== 'owner' && <MemberActionRows member={member} />}
    </FormSheet>
  );
}
