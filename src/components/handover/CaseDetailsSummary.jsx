import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import AppText from "@/components/common/AppText";
import Badge from "@/components/common/Badge";
import Icon from "@/components/common/Icon";
import Skeleton from "@/components/common/Skeleton";
import SkeletonGroup from "@/components/common/SkeletonGroup";
import CaseFacts from "@/components/handover/CaseFacts";
import { hasCaseDetails } from "@/utils/assignments";
import { getErrorMessage } from "@/utils/errorMessages";

function SummaryContent({ query: { currentData: caseDetails, error }, jobRole }) {
  const { t } = useTranslation();

  if (caseDetails && hasCaseDetails(caseDetails)) {
    return (
      <>
        <CaseFacts caseDetails={caseDetails} />
        {caseDetails.instructions ? (
          <AppText numberOfLines={4}>{caseDetails.instructions}</AppText>
        ) : null}
      </>
    );
  }
  if (caseDetails || error) {
    return (
      <AppText color="foregroundMuted">
        {caseDetails ? t(`handover.caseDetails.empty.${jobRole}`) : getErrorMessage(error, t)}
      </AppText>
    );
  }
  return (
    <SkeletonGroup className="gap-2.5 py-1">
      <Skeleton className="h-3.5 w-3/5" />
      <Skeleton className="h-3.5 w-4/5" />
    </SkeletonGroup>
  );
}

/** The result of the case details `query`, as a row of a list Card. */
export default function CaseDetailsSummary({ query, jobRole, onPress }) {
  const { t } = useTranslation();

  return (
    <Pressable role="button" onPress={onPress} className="gap-2.5 py-3.5 active:opacity-60">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-2">
          <AppText variant="heading">{t("handover.caseDetails.title")}</AppText>
          <Badge icon="lock-closed" label={t("handover.caseDetails.privateBadge")} />
        </View>
        <Icon name="chevron-forward" size={18} color="foregroundMuted" />
      </View>
      <SummaryContent query={query} jobRole={jobRole} />
    </Pressable>
  );
}
