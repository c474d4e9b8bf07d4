import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppBar from "@/components/common/AppBar";
import AppText from "@/components/common/AppText";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import SectionHeader from "@/components/common/SectionHeader";
import { useServices } from "@/contexts/ServicesContext";

/** Shows `route.params.document`, "terms" or "privacy". Both ship with the app and open offline. */
export default function LegalDocumentScreen({ navigation, route }) {
  const { document } = route.params;
  const { t } = useTranslation();
  const { operatorName, operatorEmail } = useServices().config;
  const sections = t(`legal.${document}.sections`, {
    returnObjects: true,
    operatorName,
    operatorEmail,
  });

  return (
    <Screen variant="surface">
      <AppBar title={t(`legal.${document}.title`)} onBack={navigation.goBack} />
      <ScrollContent hasBottomInset>
        {sections.map(({ title, paragraphs }, index) => (
          <View key={title} className="gap-2 py-2">
            <SectionHeader title={`${index + 1}. ${title}`} />
            {paragraphs.map((paragraph) => (
              <AppText key={paragraph} selectable>
                {paragraph}
              </AppText>
            ))}
          </View>
        ))}
      </ScrollContent>
    </Screen>
  );
}
