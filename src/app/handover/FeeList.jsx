import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import PaymentSheet from "@/app/handover/PaymentSheet";
import EmptyState from "@/components/common/EmptyState";
import PagedList from "@/components/common/PagedList";
import SectionHeader from "@/components/common/SectionHeader";
import Skeleton from "@/components/common/Skeleton";
import SkeletonList from "@/components/common/SkeletonList";
import FeeCard from "@/components/handover/FeeCard";
import { useFormatters } from "@/hooks/useFormatters";
import { usePagedItems } from "@/hooks/usePagedItems";
import { useListFeesInfiniteQuery } from "@/store/feesApi";
import { getFirstDateKey } from "@/utils/calendarDates";
import { groupFeesByMonth } from "@/utils/fees";

const MONTH_TOTAL_FIELDS = { payable: "payableKurus", receivable: "receivableKurus" };

const getRowType = (row) => row.type;

/** The fees of one `direction`, under the monthly totals of `summaryQuery`. */
export default function FeeList({ direction, summaryQuery }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatMonth } = useFormatters();
  const [selectedId, setSelectedId] = useState(null);
  const query = useListFeesInfiniteQuery(direction);
  const fees = usePagedItems(query);
  const rows = useMemo(() => fees && groupFeesByMonth(fees), [fees]);
  const selectedFee = fees?.find(({ assignmentId }) => assignmentId === selectedId);
  // Otherwise the sheet of a fee that has left the list would reopen when its page loads again.
  if (selectedId && !selectedFee) setSelectedId(null);

  function handleEmptyAction() {
    if (direction === "payable") navigation.navigate("JobForm");
    else navigation.popTo("Tabs", { screen: "Jobs", params: { segment: "open" } });
  }

  function renderRow({ item: row }) {
    if (row.type === "fee") return <FeeCard fee={row.fee} onPress={setSelectedId} />;

    const totals = summaryQuery.currentData?.months.find(({ month }) => month === row.month);
    const caption =
      totals &&
      t("handover.fees.monthTotal", { amount: formatMoney(totals[MONTH_TOTAL_FIELDS[direction]]) });
    return (
      <SectionHeader
        title={formatMonth(getFirstDateKey(row.month))}
        caption={caption}
        className="pt-1"
      />
    );
  }

  return (
    <>
      <PagedList
        query={query}
        items={rows}
        renderItem={renderRow}
        getItemType={getRowType}
        onRefresh={() => Promise.all([query.refetch(), summaryQuery.refetch()])}
        skeleton={
          <>
            <Skeleton className="mb-4 mt-2 h-3.5 w-28" />
            <SkeletonList />
          </>
        }
        emptyState={
          <EmptyState
            icon="wallet-outline"
            title={t("handover.fees.emptyTitle")}
            message={t(`handover.fees.emptyMessages.${direction}`)}
            actionLabel={t(`handover.fees.emptyActions.${direction}`)}
            onAction={handleEmptyAction}
          />
        }
        hasBottomInset
      />
      {selectedFee ? (
        <PaymentSheet
          fee={selectedFee}
          onClose={() => setSelectedId(null)}
          onOpenJob={() => navigation.navigate("JobDetail", { jobId: selectedFee.job.id })}
        />
      ) : null}
    </>
  );
}
