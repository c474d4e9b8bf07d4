import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import FeesRow from "@/app/handover/FeesRow";
import FollowedCitiesRow from "@/app/memberships/FollowedCitiesRow";
import MembershipsRow from "@/app/memberships/MembershipsRow";
import AccountActionsCard from "@/app/profile/AccountActionsCard";
import RecentReviews from "@/app/profile/RecentReviews";
import { useReviews } from "@/app/profile/useReviews";
import AppBar from "@/components/common/AppBar";
import Card from "@/components/common/Card";
import IconButton from "@/components/common/IconButton";
import ListRow from "@/components/common/ListRow";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import SectionHeader from "@/components/common/SectionHeader";
import ProfileHeaderCard from "@/components/profile/ProfileHeaderCard";
import ProfileIdentity from "@/components/profile/ProfileIdentity";
import ProfileStatistics from "@/components/profile/ProfileStatistics";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";
import { selectCurrentUser } from "@/store/sessionSlice";
import { useGetMeQuery } from "@/store/usersApi";
import { formatPhoneNumber } from "@/utils/profileForm";

export default function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useSelector(selectCurrentUser);
  const isHeaderPinned = !useIsShortWindow();
  const reviewProps = useReviews(user.id);
  const { refetch: refetchUser } = useGetMeQuery();
  const { refetch: refetchReviews } = reviewProps.query;

  const refetchProfile = useCallback(
    () => Promise.all([refetchUser(), refetchReviews()]),
    [refetchUser, refetchReviews],
  );

  // The tab stays mounted while completed jobs change the counts and the rating.
  useFocusEffect(
    useCallback(() => {
      refetchProfile();
    }, [refetchProfile]),
  );

  return (
    <Screen>
      <AppBar
        variant="large"
        title={t("profile.title")}
        titleContent={isHeaderPinned ? <ProfileIdentity user={user} /> : null}
        actions={
          <IconButton
            variant="filled"
            icon="create-outline"
            label={t("profile.edit.title")}
            onPress={() => navigation.navigate("ProfileEdit")}
          />
        }
      >
        {isHeaderPinned ? <ProfileStatistics user={user} /> : null}
      </AppBar>
      <ScrollContent onRefresh={refetchProfile}>
        {isHeaderPinned ? null : <ProfileHeaderCard user={user} />}
        <Card variant="list">
          <FollowedCitiesRow />
          <FeesRow />
          <MembershipsRow />
          <ListRow
            icon="settings-outline"
            title={t("profile.settings.title")}
            subtitle={t("profile.settings.summary")}
            onPress={() => navigation.navigate("Settings")}
          />
        </Card>

        <RecentReviews
          {...reviewProps}
          onSeeAll={() => navigation.navigate("ReviewList", { userId: user.id })}
        />

        <SectionHeader title={t("profile.account")} />
        <Card variant="list">
          <ListRow icon="mail-outline" title={t("auth.signIn.email")} subtitle={user.email} />
          <ListRow
            icon="call-outline"
            title={t("profile.fields.phone")}
            subtitle={user.phone ? formatPhoneNumber(user.phone) : t("profile.notAdded")}
          />
          <ListRow
            icon="home-outline"
            title={t("profile.fields.homeCity")}
            subtitle={user.homeCity}
          />
        </Card>
        <AccountActionsCard />
      </ScrollContent>
    </Screen>
  );
}
