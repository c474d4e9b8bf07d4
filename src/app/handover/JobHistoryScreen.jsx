import { useTranslation } from "react-i18next";

import AppBar from "@/components/common/AppBar";
import EmptyState from "@/components/common/EmptyState";
import PagedList from "@/components/common/PagedList";
import Screen from "@/components/common/Screen";
import SkeletonList from "@/components/common/SkeletonList";
import JobEventRow from "@/components/handover/JobEventRow";
import { usePagedItems } from "@/hooks/usePagedItems";
import { useListJobEventsInfiniteQuery } from "@/store/handoverApi";

export default function JobHistoryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useListJobEventsInfiniteQuery(route.params.jobId);
  const events = usePagedItems(query);

  return (
    <Screen variant="surface">
      <AppBar title={t("handover.history.title")} onBack={navigation.goBack} />
      <PagedList
        query={query}
        items={events}
        renderItem={({ item, index }) => (
          <JobEventRow event={item} isLast={index === events.length - 1} />
        )}
        separator="none"
        skeleton={<SkeletonList variant="row" count={4} className="-mt-3" />}
        emptyState={
          <EmptyState
            icon="time-outline"
            title={t("handover.history.emptyTitle")}
            message={t("handover.history.emptyMessage")}
          />
        }
        contentContainerStyle={{ paddingTop: 20 }}
        hasBottomInset
      />
    </Screen>
  );
}
