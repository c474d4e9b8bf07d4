import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/common/AppText";

const FACT_CLASS_NAMES = {
  court: "basis-full",
  fileNumber: "min-w-[45%] max-w-full grow",
  representedSide: "min-w-[45%] max-w-full grow",
};

/** The filled-in fields of `caseDetails`. `instructionLineCount` truncates the instructions. */
export default function CaseFacts({ caseDetails, instructionLineCount, isSelectable = false }) {
  const { t } = useTranslation();
  const factNames = Object.keys(FACT_CLASS_NAMES).filter((name) => caseDetails[name]);

  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-2">
      {factNames.map((name) => (
        <View key={name} className={FACT_CLASS_NAMES[name]}>
          <AppText variant="caption">{t(`handover.caseDetails.fields.${name}`)}</AppText>
          <AppText weight="semibold" selectable={isSelectable}>
            {caseDetails[name]}
          </AppText>
        </View>
      ))}
      {caseDetails.instructions ? (
        <AppText numberOfLines={instructionLineCount} selectable={isSelectable} className="w-full">
          {caseDetails.instructions}
        </AppText>
      ) : null}
    </View>
  );
}
