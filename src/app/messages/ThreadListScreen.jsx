import { useScrollToTop } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import AppBar from "@/components/common/AppBar";
import EmptyState from "@/components/common/EmptyState";
import PagedList from "@/components/common/PagedList";
import Screen from "@/components/common/Screen";
import ThreadListSkeleton from "@/components/messages/ThreadListSkeleton";
import ThreadRow from "@/components/messages/ThreadRow";
import { usePagedItems } from "@/hooks/usePagedItems";
import { useListThreadsInfiniteQuery } from "@/store/messagesApi";
import { getOutboxStatus, selectOutboxMessages } from "@/store/outboxSlice";
import { selectUserId } from "@/store/sessionSlice";

/** An unsent message takes precedence over the last one, and a failed message over a waiting one. */
function getPreview({ id, lastMessage }, { outboxMessages, userId }) {
  const unsentMessages = outboxMessages.filter(({ threadId }) => threadId === id);
  const unsentMessage = unsentMessages.find(({ errorCode }) => errorCode) ?? unsentMessages.at(-1);

  if (unsentMessage)
    return { previewKind: getOutboxStatus(unsentMessage), previewText: unsentMessage.text };
  if (!lastMessage) return { previewKind: "none" };
  return {
    previewKind: lastMessage.senderId === userId ? "sent" : "received",
    previewText: lastMessage.text,
  };
}

export default function ThreadListScreen({ navigation }) {
  const { t } = useTranslation();
  const userId = useSelector(selectUserId);
  const outboxMessages = useSelector(selectOutboxMessages);
  const query = useListThreadsInfiniteQuery();
  const threads = usePagedItems(query);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const handleThreadPress = useCallback(
    (threadId) => navigation.navigate("Thread", { threadId }),
    [navigation],
  );

  const renderThread = useCallback(
    ({ item: thread }) => (
      <ThreadRow
        thread={thread}
        {...getPreview(thread, { outboxMessages, userId })}
        onPress={handleThreadPress}
      />
    ),
    [outboxMessages, userId, handleThreadPress],
  );

  return (
    <Screen variant="surface">
      <AppBar variant="large" title={t("messages.title")} />
      <PagedList
        ref={listRef}
        query={query}
        items={threads}
        renderItem={renderThread}
        separator="divider"
        skeleton={<ThreadListSkeleton />}
        emptyState={
          <EmptyState
            icon="chatbubbles-outline"
            title={t("messages.list.emptyTitle")}
            message={t("messages.list.emptyMessage")}
            actionLabel={t("messages.list.emptyAction")}
            onAction={() => navigation.navigate("Jobs", { segment: "open" })}
          />
        }
      />
    </Screen>
  );
}
