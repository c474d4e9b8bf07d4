import { friendlyFormatIBAN } from "ibantools";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import AppText from "@/components/common/AppText";
import Icon from "@/components/common/Icon";
import { useSystemActions } from "@/hooks/useSystemActions";

/** Pressing the card copies `iban` without spaces. */
export default function IbanCard({ iban }) {
  const { t } = useTranslation();
  const { copyText } = useSystemActions();

  return (
    <Pressable
      role="button"
      onPress={() => copyText(iban, t("handover.payment.ibanCopied"))}
      className="gap-1.5 rounded-card bg-surface-muted p-4 active:opacity-60"
    >
      <View className="flex-row items-center gap-1.5">
        <AppText variant="caption" className="flex-1">
          {t("handover.payment.iban")}
        </AppText>
        <Icon name="copy-outline" size={16} />
        <AppText variant="label">{t("handover.payment.copy")}</AppText>
      </View>
      <AppText variant="control" weight="medium">
        {friendlyFormatIBAN(iban)}
      </AppText>
    </Pressable>
  );
}
