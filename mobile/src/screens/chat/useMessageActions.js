import { eventDefinition, listItemDefinition } from '@porchlight/common/collections';
import { isModuleAvailable } from '@porchlight/common/modules';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction.js';
import { useCopyText } from '../../hooks/useCopyText.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useDeviceValue, useSession } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { deleteMessage } from '../../store/chat/messages.js';
import { getOutboxKey, returnToDraft } from '../../store/chat/outbox.js';
import { canWriteDocument } from '../../store/documents.js';
import EventFormSheet from '../calendar/EventFormSheet.js';
import { getEventPrefill } from './getEventPrefill.js';
import ShoppingItemsSheet from './ShoppingItemsSheet.js';

/** Returns the ActionSheet actions that the user's role and the space's modules allow for `message`. */
export function useMessageActions(message, { onReply }) {
  const { t } = useTranslation();
  const session = useSession();
  const spaceContext = useSpace();
  const { openSheet, requestConfirmation } = useOverlays();
  const copyText = useCopyText();
  const isInOutbox = useDeviceValue(getOutboxKey(message.spaceId))?.some(({ id }) => id === message.id);
  const { text } = message;
  const canConvertTo = (moduleId, definition) =>
    text && isModuleAvailable(moduleId, spaceContext) && canWriteDocument(definition, spaceContext.membership);

  const [confirmDeletion] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('chat.deleteTitle'),
      message: t('chat.deleteWarning'),
      confirmLabel: t('action.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMessage(session, message);
  });

  function openEventForm() {
    openSheet(EventFormSheet, { initialValues: getEventPrefill(message, session.services.getLocaleSettings()) });
  }

  return [
    !isInOutbox && { label: t('chat.reply'), iconName: 'arrow-undo', onPress: () => onReply(message) },
    text && { label: t('chat.copyText'), iconName: 'copy', tone: 'blue', onPress: () => copyText(text) },
    canConvertTo('shopping', listItemDefinition) && {
      label: t('chat.addToShoppingList'),
      iconName: 'cart',
      tone: 'success',
      onPress: () => openSheet(ShoppingItemsSheet, { text }),
    },
    canConvertTo('calendar', eventDefinition) && {
      label: t('chat.createEvent'),
      iconName: 'calendar',
      onPress: openEventForm,
    },
    isInOutbox && {
      label: t('chat.stopSending'),
      iconName: 'close-circle',
      onPress: () => returnToDraft(session, message),
    },
    !isInOutbox &&
      message.senderId === session.userId && {
        label: t('chat.deleteMessage'),
        iconName: 'trash',
        isDestructive: true,
        onPress: confirmDeletion,
      },
  ].filter(Boolean);
}
