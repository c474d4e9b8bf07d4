import { useTranslation } from "react-i18next";

import PagedList from "@/components/common/PagedList";
import PillButton from "@/components/common/PillButton";
import SkeletonList from "@/components/common/SkeletonList";
import PanelMessage from "@/components/map/PanelMessage";
import { getErrorMessage } from "@/utils/errorMessages";

/** A PagedList of rows whose error state fits the half-height map sheet. */
export default function PanelList({ query, onRetry, ...listProps }) {
  const { t } = useTranslation();

  return (
    <PagedList
      query={query}
      separator="divider"
      skeleton={<SkeletonList variant="row" />}
      errorState={
        <PanelMessage
          icon="alert-circle-outline"
          title={t("common.loadFailed")}
          message={getErrorMessage(query.error, t)}
        >
          <PillButton size="small" label={t("common.actions.retry")} onPress={onRetry} />
        </PanelMessage>
      }
      {...listProps}
    />
  );
}
