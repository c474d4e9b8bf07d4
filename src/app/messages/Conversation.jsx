import { useCallback, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { buildChatMessages } from "@/app/messages/chatMessages";
import DraftComposer from "@/app/messages/DraftComposer";
import MessageMenu from "@/app/messages/MessageMenu";
import { useLiveThread } from "@/app/messages/useLiveThread";
import NoticeBanner from "@/components/common/NoticeBanner";
import MessageList from "@/components/messages/MessageList";
import { useFormatters } from "@/hooks/useFormatters";
import { usePagedItems } from "@/hooks/usePagedItems";
import { messageDiscarded, messageRetried, selectOutboxMessages } from "@/store/outboxSlice";
import { selectUserId } from "@/store/sessionSlice";

/** The stored and unsent messages of `thread`, with the composer. */
export default function Conversation({ thread, messagesQuery }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatUserName } = useFormatters();
  const userId = useSelector(selectUserId);
  const outboxMessages = useSelector(selectOutboxMessages);
  const messages = usePagedItems(messagesQuery);
  const [selectedMessage, setSelectedMessage] = useState(null);
  const listRef = useRef(null);
  useLiveThread(thread.id, messages);

  const chatMessages = useMemo(
    () => buildChatMessages({ thread, messages: messages ?? [], outboxMessages, userId }),
    [thread, messages, outboxMessages, userId],
  );
  const handleRetry = useCallback(
    (clientMessageId) => dispatch(messageRetried({ clientMessageId })),
    [dispatch],
  );
  const handleDelete = useCallback(
    (clientMessageId) => dispatch(messageDiscarded({ clientMessageId })),
    [dispatch],
  );

  const footer = thread.isReadOnly ? (
    <NoticeBanner tone="neutral" icon="lock-closed" message={t("messages.thread.readOnly")} />
  ) : (
    <DraftComposer
      threadId={thread.id}
      onQueue={() => listRef.current.scrollToOffset({ offset: 0 })}
    />
  );

  return (
    <>
      <MessageList
        ref={listRef}
        query={messagesQuery}
        messages={chatMessages}
        isReadOnly={thread.isReadOnly}
        footer={footer}
        counterpartName={formatUserName(thread.counterpart)}
        onLongPress={setSelectedMessage}
        onRetry={handleRetry}
        onDelete={handleDelete}
      />
      <MessageMenu message={selectedMessage} onClose={() => setSelectedMessage(null)} />
    </>
  );
}
