import { buildTimelineRows, getDeliveryStatus, getOthersReadUntil } from '@porchlight/common/chat';
import { readReceiptDefinition } from '@porchlight/common/collections';
import { useEffect, useMemo } from 'react';
import { useDocumentState, useSession } from '../../hooks/useSession.js';
import { selectView, subscribeToSource } from '../../store/views.js';

const rowsByMessage = new WeakMap();

/** FlashList renders a cell again unless its row is the same object. */
function reuseEqualRow(row) {
  const previousRow = rowsByMessage.get(row.message);
  if (previousRow && Object.keys(row).every((name) => row[name] === previousRow[name])) return previousRow;
  rowsByMessage.set(row.message, row);
  return row;
}

/** Returns the rows of buildTimelineRows, each with its quotedMessage and deliveryStatus. */
export function useTimelineRows({ spaceId, id: threadId }, { messages, timeZone, readUntil }) {
  const session = useSession();
  const { userId } = session;
  useEffect(() => subscribeToSource(session, { spaceId, definition: readReceiptDefinition }), [session, spaceId]);
  const othersReadUntil = useDocumentState((state) => {
    const { documents: receipts } = selectView(state, { spaceId, definition: readReceiptDefinition });
    return getOthersReadUntil(receipts, { threadId, userId });
  });
  return useMemo(() => {
    const messagesById = new Map(messages.map((message) => [message.id, message]));
    return buildTimelineRows(messages, { timeZone, userId, readUntil }).map((row) =>
      reuseEqualRow({
        ...row,
        quotedMessage: messagesById.get(row.message.replyToId),
        deliveryStatus: row.message.senderId === userId ? getDeliveryStatus(row.message, othersReadUntil) : null,
      }),
    );
  }, [messages, timeZone, userId, readUntil, othersReadUntil]);
}
