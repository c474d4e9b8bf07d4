import { useTranslation } from "react-i18next";

import ListRow from "@/components/common/ListRow";
import Spinner from "@/components/common/Spinner";
import { useTodayKey } from "@/contexts/CurrentTimeContext";
import { useServices } from "@/contexts/ServicesContext";
import { useMutationRunner } from "@/hooks/useMutationRunner";
import { useExportMeMutation } from "@/store/usersApi";

export default function DataExportRow() {
  const { t } = useTranslation();
  const { fileSharing } = useServices();
  const todayKey = useTodayKey();
  const { runMutation, isRunning } = useMutationRunner();
  const [exportMe] = useExportMeMutation();

  async function shareExport() {
    const result = await exportMe();
    if (result.error) return result;
    await fileSharing.shareFile({
      fileName: `yerime-${todayKey}.json`,
      mimeType: "application/json",
      content: JSON.stringify(result.data, null, 2),
    });
    return result;
  }

  return (
    <ListRow
      icon="download-outline"
      title={t("safety.export.title")}
      subtitle={t("safety.export.subtitle")}
      trailing={isRunning ? <Spinner /> : null}
      onPress={() => runMutation(shareExport)}
    />
  );
}
