import { useTranslation } from "react-i18next";

import BlockedUserRow from "@/app/safety/BlockedUserRow";
import AppBar from "@/components/common/AppBar";
import EmptyState from "@/components/common/EmptyState";
import PagedList from "@/components/common/PagedList";
import Screen from "@/components/common/Screen";
import SkeletonList from "@/components/common/SkeletonList";
import { usePagedItems } from "@/hooks/usePagedItems";
import { useListBlocksInfiniteQuery } from "@/store/safetyApi";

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
