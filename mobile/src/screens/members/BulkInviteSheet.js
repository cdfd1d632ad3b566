import { getDefaultInviteRole, INVITABLE_ROLES, nameListSchema, parseNameList } from '@porchlight/common/spaces';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import hashString from 'string-hash';
import * as v from 'valibot';
import FormField from '../../components/forms/FormField.js';
import FormSheet from '../../components/forms/FormSheet.js';
import Notice from '../../components/Notice.js';
import { useOpenRoute } from '../../hooks/useOpenRoute.js';
import { useCloseSheet } from '../../hooks/useOverlays.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { createLabeledInvites } from '../../store/invites.js';
import RoleField from './RoleField.js';

const bulkInviteSchema = v.object({ labels: nameListSchema, role: v.picklist(INVITABLE_ROLES) });

export default function BulkInviteSheet() {
  const { t } = useTranslation();
  const session = useSession();
  const { spaceId, space } = useSpace();
  const openRoute = useOpenRoute();
  const closeSheet = useCloseSheet();
  const [formId] = useState(() => session.services.createId());
  const form = useSchemaForm({
    schema: bulkInviteSchema,
    defaultValues: { labels: '', role: getDefaultInviteRole(space.type) },
    async onSubmit(values) {
      // The server ignores a repeated batchId, so an edited list needs a new one.
      const batchId = `${formId}:${hashString(JSON.stringify(values))}`;
      await createLabeledInvites(session, { spaceId, batchId, ...values });
      closeSheet();
      openRoute('InviteList');
    },
  });
  const nameCount = parseNameList(useWatch({ control: form.control, name: 'labels' })).length;

  return (
    <FormSheet title={t('invites.bulk')} form={form} submitLabel={t('invites.createCount', { count: nameCount })}>
      <FormField
        form={form}
        name="labels"
        multiline
        autoCorrect={false}
        autoCapitalize="words"
        label={t('invites.names')}
        hint={t('invites.namesHint')}
      />
      <FormField form={form} name="role" as={RoleField} />
      <Notice message={t('invites.historyNotice')} />
    </FormSheet>
  );
}
