import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/common/AppText";
import { useIsNarrowWindow } from "@/hooks/useIsNarrowWindow";

const STEP_STATUSES = ["open", "assigned", "done_claimed", "completed"];

function StepNames({ currentIndex }) {
  const { t } = useTranslation();

  return (
    <View className="flex-row gap-1">
      {STEP_STATUSES.map((status, index) => (
        <AppText
          key={status}
          variant="badge"
          weight={index === currentIndex ? "semibold" : "regular"}
          color={index === currentIndex ? "foreground" : "foregroundMuted"}
          numberOfLines={1}
          className="flex-1"
        >
          {t(`jobs.detail.steps.${status}`)}
        </AppText>
      ))}
    </View>
  );
}

/** The progress of a job that has not been cancelled, as a row of a list Card. */
export default function JobStatusSteps({ status }) {
  const { t } = useTranslation();
  const currentIndex = STEP_STATUSES.indexOf(status);
  const label = t("jobs.detail.steps.label", {
    step: currentIndex + 1,
    stepCount: STEP_STATUSES.length,
    name: t(`jobs.detail.steps.${status}`),
  });
  const isNarrowWindow = useIsNarrowWindow();

  return (
    <View accessible role="img" aria-label={label} className="gap-1.5 py-3.5">
      <View className="flex-row gap-1">
        {STEP_STATUSES.map((stepStatus, index) => (
          <View
            key={stepStatus}
            className={`h-1 flex-1 rounded-full ${index <= currentIndex ? "bg-success" : "bg-outline"}`}
          />
        ))}
      </View>
      {isNarrowWindow ? (
        <AppText variant="badge">{label}</AppText>
      ) : (
        <StepNames currentIndex={currentIndex} />
      )}
    </View>
  );
}
