import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/common/AppText";

const FACT_CLASS_NAMES = {
  court: "basis-full",
  fileNumber: "min-w-[45%] max-w-full grow",
  representedSide: "min-w-[45%] max-w-full grow",
};

/** The court, file number and represented side of `caseDetails`, where they are filled in. */
export default function CaseFacts({ caseDetails, isSelectable = false }) {
  const { t } = useTranslation();
  const factNames = Object.keys(FACT_CLASS_NAMES).filter((name) => caseDetails[name]);

  if (factNames.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-2.5">
      {factNames.map((name) => (
        <View key={name} className={FACT_CLASS_NAMES[name]}>
          <AppText variant="caption">{t(`handover.caseDetails.fields.${name}`)}</AppText>
          <AppText weight="semibold" selectable={isSelectable}>
            {caseDetails[name]}
          </AppText>
        </View>
      ))}
    </View>
  );
}
