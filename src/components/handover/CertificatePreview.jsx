import { View } from "react-native";

import AppText from "@/components/common/AppText";
import Divider from "@/components/common/Divider";
import { ThemeScope } from "@/contexts/ThemeContext";
import { useIsNarrowWindow } from "@/hooks/useIsNarrowWindow";
import { palettes } from "@/styles/palette";

function PreviewRow({ label, value }) {
  const isStacked = useIsNarrowWindow();

  return (
    <View
      accessible
      accessibilityLanguage="tr"
      className={isStacked ? "flex-col" : "flex-row gap-3"}
    >
      <AppText variant="caption" className={isStacked ? "w-full" : "w-[38%]"}>
        {label}
      </AppText>
      <View className={isStacked ? "w-full" : "flex-1"}>
        {value ? (
          <AppText variant="caption" color="foreground">
            {value}
          </AppText>
        ) : (
          <View className="h-4 border-b border-outline-strong" />
        )}
      </View>
    </View>
  );
}

function PreviewSection({ heading, rows }) {
  return (
    <View className="gap-1.5">
      <AppText variant="badge">{heading}</AppText>
      <Divider />
      {rows.map((row) => (
        <PreviewRow key={row.label} {...row} />
      ))}
    </View>
  );
}

/** The text of the PDF at a readable size, on white paper in both colour schemes. */
export default function CertificatePreview({ certificate }) {
  return (
    <ThemeScope
      colorScheme="light"
      colors={palettes.light}
      className="gap-4 rounded-lg border border-outline-strong bg-surface px-4 py-5"
    >
      <AppText variant="heading" className="text-center">
        {certificate.title}
      </AppText>
      {certificate.sections.map((section) => (
        <PreviewSection key={section.heading} {...section} />
      ))}
      <AppText variant="caption" color="foreground" accessibilityLanguage="tr">
        {certificate.closing}
      </AppText>
      <View className="w-3/5 items-center self-end">
        <AppText variant="caption" color="foreground">
          {certificate.date}
        </AppText>
        <AppText variant="label" className="text-center">
          {certificate.signatory}
        </AppText>
        <Divider className="mb-1 mt-10 self-stretch" />
        <AppText variant="caption">{certificate.signatureLabel}</AppText>
      </View>
    </ThemeScope>
  );
}
