import { useTranslation } from "react-i18next";

import RecentReviews from "@/app/profile/RecentReviews";
import { useReviews } from "@/app/profile/useReviews";
import UnblockButton from "@/app/safety/UnblockButton";
import { useSafetyActions } from "@/app/safety/useSafetyActions";
import ActionFooter from "@/components/common/ActionFooter";
import AppBar from "@/components/common/AppBar";
import EmptyState from "@/components/common/EmptyState";
import IconButton from "@/components/common/IconButton";
import MenuSheet from "@/components/common/MenuSheet";
import QueryContent from "@/components/common/QueryContent";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import SkeletonList from "@/components/common/SkeletonList";
import ProfileHeaderCard from "@/components/profile/ProfileHeaderCard";
import ProfileHeaderSkeleton from "@/components/profile/ProfileHeaderSkeleton";
import ProfileIdentity from "@/components/profile/ProfileIdentity";
import ProfileStatistics from "@/components/profile/ProfileStatistics";
import UserFactsCard from "@/components/profile/UserFactsCard";
import { useDisclosure } from "@/hooks/useDisclosure";
import { useFormatters } from "@/hooks/useFormatters";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";
import { useGetUserQuery } from "@/store/usersApi";

export default function UserProfileScreen({ navigation, route }) {
  const { userId } = route.params;
  const { t } = useTranslation();
  const { formatUserName } = useFormatters();
  const userQuery = useGetUserQuery(userId);
  const user = userQuery.currentData;
  const reviewProps = useReviews(userId);
  const { menuItems, overlays } = useSafetyActions({ user });
  const menu = useDisclosure();
  const isHeaderPinned = !useIsShortWindow();

  const refetchProfile = () => Promise.all([userQuery.refetch(), reviewProps.query.refetch()]);

  function renderPinnedHeader() {
    if (!user) return userQuery.isError ? null : <ProfileHeaderSkeleton />;
    return (
      <>
        <ProfileIdentity user={user} />
        <ProfileStatistics user={user} />
      </>
    );
  }

  function renderDetails() {
    if (user.isBlocked) {
      return (
        <EmptyState
          icon="ban-outline"
          title={t("safety.block.blockedTitle")}
          message={t("safety.block.blockedMessage")}
        />
      );
    }
    return (
      <>
        <UserFactsCard user={user} />
        <RecentReviews
          {...reviewProps}
          onSeeAll={() => navigation.navigate("ReviewList", { userId })}
        />
      </>
    );
  }

  return (
    <Screen>
      <AppBar
        title={t("profile.user.title")}
        onBack={navigation.goBack}
        actions={
          menuItems.length > 0 ? (
            <IconButton
              icon="ellipsis-horizontal"
              label={t("common.actions.more")}
              onPress={menu.open}
            />
          ) : null
        }
      >
        {isHeaderPinned ? renderPinnedHeader() : null}
      </AppBar>
      <ScrollContent onRefresh={refetchProfile} hasBottomInset={!user?.isBlocked}>
        {user && !isHeaderPinned ? <ProfileHeaderCard user={user} /> : null}
        <QueryContent query={userQuery} skeleton={<SkeletonList count={2} />}>
          {renderDetails}
        </QueryContent>
      </ScrollContent>
      {user?.isBlocked ? (
        <ActionFooter>
          <UnblockButton user={user} />
        </ActionFooter>
      ) : null}
      <MenuSheet
        isVisible={menu.isVisible}
        onClose={menu.close}
        title={formatUserName(user)}
        items={menuItems}
      />
      {overlays}
    </Screen>
  );
}
