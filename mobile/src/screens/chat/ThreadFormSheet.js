import { threadDefinition } from '@porchlight/common/collections';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import FormField from '../../components/forms/FormField.js';
import FormSheet from '../../components/forms/FormSheet.js';
import { useOpenRoute } from '../../hooks/useOpenRoute.js';
import { useCloseSheet } from '../../hooks/useOverlays.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { createDocument, updateDocument } from '../../store/documents.js';

const threadNameSchema = v.pick(threadDefinition.schema, ['name']);

/** Renames `thread`, or creates a thread and opens it. */
export default function ThreadFormSheet({ thread }) {
  const { t } = useTranslation();
  const session = useSession();
  const { spaceId } = useSpace();
  const closeSheet = useCloseSheet();
  const openRoute = useOpenRoute();
  const form = useSchemaForm({
    schema: threadNameSchema,
    defaultValues: { name: thread?.name ?? '' },
    onSubmit(fields) {
      if (thread) updateDocument(session, threadDefinition, thread, fields);
      else openRoute('Thread', { threadId: createDocument(session, threadDefinition, spaceId, fields) });
      closeSheet();
    },
  });

  return (
    <FormSheet
      title={thread ? t('chat.renameThread') : t('chat.newThread')}
      form={form}
      autoFocusName="name"
      submitLabel={thread ? t('action.save') : t('chat.createThread')}
    >
      <FormField
        form={form}
        name="name"
        label={t('chat.threadName')}
        placeholder={t('chat.threadNamePlaceholder')}
        hint={t('chat.threadAudience')}
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}
