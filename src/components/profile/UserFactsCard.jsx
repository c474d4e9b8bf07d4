import { useTranslation } from "react-i18next";

import Card from "@/components/common/Card";
import ListRow from "@/components/common/ListRow";
import { useFormatters } from "@/hooks/useFormatters";

export default function UserFactsCard({ user }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();

  return (
    <Card variant="list">
      {user.isVerified ? (
        <ListRow
          icon="shield-checkmark"
          tone="info"
          title={t("common.verified")}
          subtitle={t("profile.user.verifiedDetail")}
        />
      ) : (
        <ListRow
          icon="shield-outline"
          title={t("profile.user.unverified")}
          subtitle={t("profile.user.unverifiedDetail")}
        />
      )}
      <ListRow icon="home-outline" title={t("profile.user.homeCity")} subtitle={user.homeCity} />
      <ListRow
        icon="calendar-outline"
        title={t("profile.user.joined")}
        subtitle={formatMonth(user.createdAt)}
      />
    </Card>
  );
}
