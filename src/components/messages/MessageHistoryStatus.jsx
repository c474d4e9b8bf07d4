import { useTranslation } from "react-i18next";

import EmptyState from "@/components/common/EmptyState";
import ErrorState from "@/components/common/ErrorState";
import NoticeBanner from "@/components/common/NoticeBanner";
import PillButton from "@/components/common/PillButton";
import MessageListSkeleton from "@/components/messages/MessageListSkeleton";
import { getErrorMessage } from "@/utils/errorMessages";

/** What precedes the oldest row: the state of the first page, or the control for earlier ones. */
export default function MessageHistoryStatus({ query, isEmpty, isReadOnly }) {
  const { t } = useTranslation();
  const hasFirstPage = query.currentData !== undefined;

  if (!hasFirstPage && !query.isError) return <MessageListSkeleton />;
  if (!hasFirstPage && isEmpty) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (isEmpty) {
    return (
      <EmptyState
        icon="chatbubble-ellipses-outline"
        title={t("messages.list.emptyTitle")}
        message={isReadOnly ? undefined : t("messages.thread.emptyMessage")}
      />
    );
  }
  if (!hasFirstPage || query.isFetchNextPageError) {
    return (
      <NoticeBanner
        message={getErrorMessage(query.error, t)}
        actionLabel={t("common.actions.retry")}
        onAction={hasFirstPage ? query.fetchNextPage : query.refetch}
        className="mx-4 my-3"
      />
    );
  }
  if (!query.hasNextPage) return null;
  return (
    <PillButton
      variant="surface"
      size="small"
      label={t("messages.thread.loadEarlier")}
      isLoading={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
      className="my-3 self-center"
    />
  );
}
