import { View } from "react-native";
import { disableMaintenanceNotice, GiftedChat } from "react-native-gifted-chat";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import MessageHistoryStatus from "@/components/messages/MessageHistoryStatus";
import MessageRow from "@/components/messages/MessageRow";
import { GAP, getKeyboardOverlap } from "@/styles/spacing";

const FILL_STYLE = { flexGrow: 1 };

disableMaintenanceNotice();

/**
 * The chat view, with `footer` above the keyboard. `query` is the infinite query behind `messages`;
 * the remaining props are those of MessageRow.
 */
export default function MessageList({ ref, query, messages, isReadOnly, footer, ...rowProps }) {
  const keyboardOverlap = getKeyboardOverlap(useSafeAreaInsets());

  // `user` is a new object after every change, and would re-render each row.
  function renderMessage({ currentMessage: { user, ...message } }) {
    return <MessageRow {...message} {...rowProps} isReadOnly={isReadOnly} />;
  }

  function renderFooter() {
    return (
      <View
        className="border-t border-outline bg-surface px-4 pt-3"
        style={{ paddingBottom: GAP + keyboardOverlap }}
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
      keyboardAvoidingViewProps={{
        automaticOffset: true,
        keyboardVerticalOffset: -keyboardOverlap,
      }}
      listProps={{
        // The list is inverted, so its footer is at the top.
        ListFooterComponent: (
          <MessageHistoryStatus
            query={query}
            isEmpty={messages.length === 0}
            isReadOnly={isReadOnly}
          />
        ),
        ListFooterComponentStyle: FILL_STYLE,
        ListEmptyComponent: null,
        contentContainerStyle: FILL_STYLE,
        onEndReached: handleEndReached,
        onEndReachedThreshold: 0.5,
        // A new message scrolls into view unless the user is reading earlier ones.
        maintainVisibleContentPosition: { minIndexForVisible: 0, autoscrollToTopThreshold: 120 },
      }}
    />
  );
}
