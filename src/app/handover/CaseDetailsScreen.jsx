import { useTranslation } from "react-i18next";
import { View } from "react-native";

import CaseDetailsForm from "@/app/handover/CaseDetailsForm";
import HandoverScreenLoader from "@/app/handover/HandoverScreenLoader";
import MessageOwnerFooter from "@/app/handover/MessageOwnerFooter";
import AppText from "@/components/common/AppText";
import Card from "@/components/common/Card";
import EmptyState from "@/components/common/EmptyState";
import NoticeBanner from "@/components/common/NoticeBanner";
import QueryContent from "@/components/common/QueryContent";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import SkeletonList from "@/components/common/SkeletonList";
import CaseFacts from "@/components/handover/CaseFacts";
import { useFormatters } from "@/hooks/useFormatters";
import { useGetCaseDetailsQuery } from "@/store/handoverApi";
import {
  canEditHandover,
  canReadPrivateData,
  canRequestHandover,
  hasCaseDetails,
} from "@/utils/assignments";

function ReadOnlyCaseDetails({ caseDetails }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();

  if (!hasCaseDetails(caseDetails)) {
    return (
      <EmptyState
        icon="lock-closed-outline"
        title={t("handover.caseDetails.emptyTitle")}
        message={t("handover.caseDetails.emptyMessage")}
      />
    );
  }
  return (
    <>
      <NoticeBanner
        tone="success"
        icon="lock-closed"
        message={t("handover.caseDetails.readerNotice")}
      />
      <Card className="gap-2.5">
        <CaseFacts caseDetails={caseDetails} isSelectable />
        {caseDetails.instructions ? (
          <View>
            <AppText variant="caption">{t("handover.caseDetails.fields.instructions")}</AppText>
            <AppText selectable>{caseDetails.instructions}</AppText>
          </View>
        ) : null}
      </Card>
      <AppText variant="caption" className="text-center">
        {t("handover.caseDetails.updatedAt", { time: formatDateTime(caseDetails.updatedAt) })}
      </AppText>
    </>
  );
}

function CaseDetails({ job, appBar }) {
  const query = useGetCaseDetailsQuery(job.id);

  if (query.currentData && canEditHandover(job)) {
    return <CaseDetailsForm jobId={job.id} caseDetails={query.currentData} appBar={appBar} />;
  }

  const isEmpty = query.currentData !== undefined && !hasCaseDetails(query.currentData);
  const hasFooter = isEmpty && canRequestHandover(job);
  return (
    <Screen>
      {appBar}
      <ScrollContent onRefresh={query.refetch} hasBottomInset={!hasFooter}>
        <QueryContent query={query} skeleton={<SkeletonList count={1} />}>
          {(caseDetails) => <ReadOnlyCaseDetails caseDetails={caseDetails} />}
        </QueryContent>
      </ScrollContent>
      {hasFooter ? <MessageOwnerFooter job={job} /> : null}
    </Screen>
  );
}

export default function CaseDetailsScreen({ route }) {
  const { t } = useTranslation();

  return (
    <HandoverScreenLoader
      jobId={route.params.jobId}
      title={t("handover.caseDetails.title")}
      isAvailable={canReadPrivateData}
    >
      {(screenProps) => <CaseDetails {...screenProps} />}
    </HandoverScreenLoader>
  );
}
