import { useTranslation } from "react-i18next";

import { useTodayKey } from "@/contexts/CurrentTimeContext";
import { useServices } from "@/contexts/ServicesContext";
import { useMutationRunner } from "@/hooks/useMutationRunner";
import { useFetchAllFeesMutation } from "@/store/feesApi";
import { createFeeCsv } from "@/utils/feeCsv";

/** `exportFees` shares every payable and receivable fee as one CSV file. */
export function useFeeExport() {
  const { t } = useTranslation();
  const { fileSharing } = useServices();
  const todayKey = useTodayKey();
  const [fetchAllFees] = useFetchAllFeesMutation();
  const { runMutation, isRunning } = useMutationRunner();

  async function shareFeeCsv() {
    const result = await fetchAllFees();
    if (result.data) {
      await fileSharing.shareFile({
        fileName: t("handover.fees.fileName", { date: todayKey }),
        mimeType: "text/csv",
        content: createFeeCsv(result.data, t),
      });
    }
    return result;
  }

  return { exportFees: () => runMutation(shareFeeCsv), isExporting: isRunning };
}
