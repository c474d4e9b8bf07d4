import { useTranslation } from "react-i18next";

import EmptyState from "@/components/common/EmptyState";

export default function MyJobsEmptyState({ relation = "all", onBrowse }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="briefcase-outline"
      title={t(`jobs.mine.empty.${relation}.title`)}
      message={t(`jobs.mine.empty.${relation}.message`)}
      actionLabel={t("jobs.mine.browse")}
      // The next step for given jobs is the screen's floating button.
      onAction={relation === "given" ? undefined : onBrowse}
    />
  );
}
