import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { disableMaintenanceNotice, GiftedChat } from "react-native-gifted-chat";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import AppText from "@/components/common/AppText";
import NoticeBanner from "@/components/common/NoticeBanner";
import PillButton from "@/components/common/PillButton";
import MessageListSkeleton from "@/components/messages/MessageListSkeleton";
import MessageRow from "@/components/messages/MessageRow";
import { GAP } from "@/styles/spacing";
import { getErrorMessage } from "@/utils/errorMessages";

disableMaintenanceNotice();

function LoadError({ error, onRetry }) {
  const { t } = useTranslation();

  return (
    <NoticeBanner
      className="mx-4 my-3"
      message={getErrorMessage(error, t)}
      actionLabel={t("common.actions.retry")}
      onAction={onRetry}
    />
  );
}

/** What precedes the oldest row: the state of the first page, or the control for earlier ones. */
function HistoryStatus({ query, isEmpty }) {
  const { t } = useTranslation();

  if (!query.currentData) {
    return query.isError ? (
      <LoadError error={query.error} onRetry={query.refetch} />
    ) : (
      <MessageListSkeleton />
    );
  }
  if (isEmpty) {
    return (
      <AppText color="foregroundMuted" className="px-8 py-6 text-center">
        {t("messages.thread.empty")}
      </AppText>
    );
  }
  if (query.isFetchNextPageError)
    return <LoadError error={query.error} onRetry={query.fetchNextPage} />;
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

/**
 * The chat view, with `footer` above the keyboard. `query` is the infinite query behind `messages`;
 * the remaining props are those of MessageRow.
 */
export default function MessageList({ ref, query, messages, footer, ...rowProps }) {
  const footerPadding = Math.max(useSafeAreaInsets().bottom, GAP);

  function renderMessage({ currentMessage: { user, ...message } }) {
    return <MessageRow {...message} {...rowProps} />;
  }

  function renderFooter() {
    return (
      <View
        className="border-t border-outline bg-surface px-4 pt-3"
        style={{ paddingBottom: footerPadding }}
      >
        {footer}
      </View>
    );
  }

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage();
  }

  return (
    <GiftedChat
      messages={messages}
      messagesContainerRef={ref}
      renderMessage={renderMessage}
      renderInputToolbar={renderFooter}
      isDayAnimationEnabled={false}
      disableKeyboardProvider
      // The keyboard covers the bottom inset, so the footer needs only its own padding above it.
      keyboardAvoidingViewProps={{
        automaticOffset: true,
        keyboardVerticalOffset: GAP - footerPadding,
      }}
      listProps={{
        // The list is inverted, so its footer is at the top.
        ListFooterComponent: <HistoryStatus query={query} isEmpty={messages.length === 0} />,
        onEndReached: handleEndReached,
        onEndReachedThreshold: 0.5,
        // A new message scrolls into view unless the user is reading earlier ones.
        maintainVisibleContentPosition: { minIndexForVisible: 0, autoscrollToTopThreshold: 120 },
      }}
    />
  );
}
