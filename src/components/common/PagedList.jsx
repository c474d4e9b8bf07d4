import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Divider from "@/components/common/Divider";
import ErrorState from "@/components/common/ErrorState";
import ListCell from "@/components/common/ListCell";
import NoticeBanner from "@/components/common/NoticeBanner";
import Spinner from "@/components/common/Spinner";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { GAP, GUTTER } from "@/styles/spacing";
import { getErrorMessage } from "@/utils/errorMessages";

const FLOATING_BUTTON_CLEARANCE = 68;
const NO_ITEMS = [];
// FlashList anchors the first visible row by default, which hides a row inserted above it.
const UNANCHORED_POSITION = { disabled: true };

function GapSeparator() {
  return <View className="h-3" />;
}

const SEPARATORS = { gap: GapSeparator, divider: Divider, none: undefined };

const getItemId = (item) => item.id;

function PagingStatus({ query }) {
  const { t } = useTranslation();

  if (query.isFetchingNextPage) return <Spinner className="py-5" />;
  if (!query.isFetchNextPageError) return null;
  return (
    <NoticeBanner
      className="mt-3"
      message={getErrorMessage(query.error, t)}
      actionLabel={t("common.actions.retry")}
      onAction={query.fetchNextPage}
    />
  );
}

/**
 * A FlashList over an RTK Query result, with pull to refresh, paging and the loading, error and
 * empty states. `items` is undefined until the first page has loaded.
 */
export default function PagedList({
  query,
  items,
  skeleton,
  emptyState,
  errorState,
  onRefresh = query.refetch,
  separator = "gap",
  hasFloatingButton = false,
  hasBottomInset = false,
  contentContainerStyle,
  ...listProps
}) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const paddingTop = separator === "divider" ? 0 : GAP;
  const paddingBottom =
    GUTTER +
    (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0) +
    (hasBottomInset ? insets.bottom : 0);

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  function renderPlaceholder() {
    if (items) return emptyState;
    if (query.isError) return errorState ?? <ErrorState error={query.error} onRetry={onRefresh} />;
    return skeleton;
  }

  return (
    <FlashList
      data={items ?? NO_ITEMS}
      keyExtractor={getItemId}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={SEPARATORS[separator]}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={<PagingStatus query={query} />}
      contentContainerStyle={{
        paddingHorizontal: GUTTER,
        paddingTop,
        paddingBottom,
        ...contentContainerStyle,
      }}
      maintainVisibleContentPosition={UNANCHORED_POSITION}
      refreshControl={refreshControl}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
