import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/common/AppText";

const STEP_STATUSES = ["open", "assigned", "done_claimed", "completed"];

/** The progress of a job that has not been cancelled, as a row of a list Card. */
export default function JobStatusSteps({ status }) {
  const { t } = useTranslation();
  const currentIndex = STEP_STATUSES.indexOf(status);
  const label = t("jobs.detail.steps.label", {
    step: currentIndex + 1,
    stepCount: STEP_STATUSES.length,
    name: t(`jobs.detail.steps.${status}`),
  });

  return (
    <View accessible role="img" aria-label={label} className="flex-row gap-1 py-3.5">
      {STEP_STATUSES.map((stepStatus, index) => (
        <View key={stepStatus} className="flex-1 gap-1.5">
          <View
            className={`h-1 rounded-full ${index <= currentIndex ? "bg-success" : "bg-outline"}`}
          />
          <AppText
            variant="badge"
            weight={index === currentIndex ? "semibold" : "regular"}
            color={index === currentIndex ? "foreground" : "foregroundMuted"}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {t(`jobs.detail.steps.${stepStatus}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
