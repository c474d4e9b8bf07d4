import { memo } from "react";
import { useTranslation } from "react-i18next";

import UnblockButton from "@/app/safety/UnblockButton";
import AppBar from "@/components/common/AppBar";
import EmptyState from "@/components/common/EmptyState";
import InitialsAvatar from "@/components/common/InitialsAvatar";
import PagedList from "@/components/common/PagedList";
import RowLayout from "@/components/common/RowLayout";
import Screen from "@/components/common/Screen";
import SkeletonList from "@/components/common/SkeletonList";
import UserName from "@/components/common/UserName";
import { usePagedItems } from "@/hooks/usePagedItems";
import { useListBlocksInfiniteQuery } from "@/store/safetyApi";

const BlockedUserRow = memo(function BlockedUserRow({ user }) {
  // The key resets the button's busy state when the list recycles the row for another user.
  const unblockButton = (
    <UnblockButton key={user.id} user={user} variant="secondary" size="small" />
  );

  return (
    <RowLayout action={unblockButton}>
      <InitialsAvatar user={user} />
      <UserName user={user} numberOfLines={2} />
    </RowLayout>
  );
});

const renderRow = ({ item }) => <BlockedUserRow user={item} />;

export default function BlockedUsersScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useListBlocksInfiniteQuery();
  const users = usePagedItems(query);

  return (
    <Screen variant="surface">
      <AppBar title={t("safety.blockedUsers.title")} onBack={navigation.goBack} />
      <PagedList
        query={query}
        items={users}
        renderItem={renderRow}
        separator="divider"
        hasBottomInset
        skeleton={<SkeletonList variant="row" />}
        emptyState={
          <EmptyState
            icon="ban-outline"
            title={t("safety.blockedUsers.emptyTitle")}
            message={t("safety.blockedUsers.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
