import { useTranslation } from "react-i18next";

import AppBar from "@/components/common/AppBar";
import EmptyState from "@/components/common/EmptyState";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";

/** The error boundary's fallback. A reset remounts the navigator and keeps the store. */
export default function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();

  return (
    <Screen>
      <AppBar title={t("auth.appName")} />
      <ScrollContent hasBottomInset>
        <EmptyState
          icon="alert-circle-outline"
          title={t("errors.crash.title")}
          message={t("errors.crash.message")}
          actionLabel={t("errors.crash.restart")}
          onAction={resetErrorBoundary}
        />
      </ScrollContent>
    </Screen>
  );
}
