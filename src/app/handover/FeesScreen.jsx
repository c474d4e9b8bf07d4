import { useState } from "react";
import { useTranslation } from "react-i18next";

import FeeList from "@/app/handover/FeeList";
import { useFeeExport } from "@/app/handover/useFeeExport";
import AppBar from "@/components/common/AppBar";
import IconButton from "@/components/common/IconButton";
import Screen from "@/components/common/Screen";
import SegmentedControl from "@/components/common/SegmentedControl";
import StatisticsRow from "@/components/common/StatisticsRow";
import { useFormatters } from "@/hooks/useFormatters";
import { useGetFeeSummaryQuery } from "@/store/feesApi";

const OUTSTANDING_FIELDS = { receivable: "toReceiveKurus", payable: "toPayKurus" };
const DIRECTIONS = Object.keys(OUTSTANDING_FIELDS);

/** Starts on the payable fees only if nothing else is outstanding. */
function getInitialDirection(summary) {
  return summary?.toPayKurus > 0 && summary.toReceiveKurus === 0 ? "payable" : "receivable";
}

export default function FeesScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { exportFees, isExporting } = useFeeExport();
  const summaryQuery = useGetFeeSummaryQuery();
  const summary = summaryQuery.currentData;
  const [direction, setDirection] = useState(() => getInitialDirection(summary));

  const outstandingAmounts = DIRECTIONS.map((value) => ({
    label: t(`handover.fees.outstanding.${value}`),
    value: summary ? formatMoney(summary[OUTSTANDING_FIELDS[value]]) : "–",
  }));
  const exportButton = (
    <IconButton
      icon="download-outline"
      label={t("handover.fees.export")}
      isLoading={isExporting}
      disabled={summary?.months.length === 0}
      onPress={exportFees}
    />
  );

  return (
    <Screen>
      <AppBar title={t("handover.fees.title")} onBack={navigation.goBack} actions={exportButton}>
        <StatisticsRow items={outstandingAmounts} />
        <SegmentedControl
          label={t("handover.fees.title")}
          options={DIRECTIONS.map((value) => ({
            value,
            label: t(`handover.fees.directions.${value}`),
          }))}
          value={direction}
          onChange={setDirection}
        />
      </AppBar>
      <FeeList key={direction} direction={direction} summaryQuery={summaryQuery} />
    </Screen>
  );
}
