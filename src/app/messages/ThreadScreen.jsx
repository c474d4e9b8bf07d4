import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Conversation from "@/app/messages/Conversation";
import ThreadAppBar from "@/app/messages/ThreadAppBar";
import AppBar from "@/components/common/AppBar";
import ErrorState from "@/components/common/ErrorState";
import Screen from "@/components/common/Screen";
import MessageListSkeleton from "@/components/messages/MessageListSkeleton";
import ThreadContextBar from "@/components/messages/ThreadContextBar";
import {
  selectListedThreads,
  useGetThreadQuery,
  useListMessagesInfiniteQuery,
} from "@/store/messagesApi";

export default function ThreadScreen({ navigation, route }) {
  const { threadId } = route.params;
  const { t } = useTranslation();
  const threadQuery = useGetThreadQuery(threadId);
  const messagesQuery = useListMessagesInfiniteQuery(threadId);
  // The thread list's copy lets a thread that was never opened appear at once, and offline.
  const listedThread = useSelector((state) =>
    selectListedThreads(state).find(({ id }) => id === threadId),
  );
  const thread = threadQuery.currentData ?? listedThread;

  if (!thread) {
    return (
      <Screen>
        <AppBar title={t("messages.thread.title")} onBack={navigation.goBack} />
        {threadQuery.isError ? (
          <ErrorState
            error={threadQuery.error}
            onRetry={() => Promise.all([threadQuery.refetch(), messagesQuery.refetch()])}
          />
        ) : (
          <MessageListSkeleton className="pb-20" />
        )}
      </Screen>
    );
  }

  return (
    <Screen>
      <ThreadAppBar thread={thread} />
      <ThreadContextBar
        thread={thread}
        onJobPress={() => navigation.navigate("JobDetail", { jobId: thread.jobId })}
      />
      <Conversation key={threadId} thread={thread} messagesQuery={messagesQuery} />
    </Screen>
  );
}
