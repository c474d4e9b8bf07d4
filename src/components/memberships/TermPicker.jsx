import { useTranslation } from "react-i18next";
import { View } from "react-native";

import SectionHeader from "@/components/common/SectionHeader";
import TermOption from "@/components/memberships/TermOption";
import { getSavingPercent } from "@/utils/prices";

/** The terms of one membership. `onChange` receives the chosen `termMonths`. */
export default function TermPicker({ products, termMonths, onChange, disabled }) {
  const { t } = useTranslation();
  const title = t("memberships.paywall.chooseTerm");

  return (
    <View className="gap-2">
      <SectionHeader title={title} />
      <View role="radiogroup" aria-label={title} className="flex-row flex-wrap gap-2">
        {products.map((product) => (
          <TermOption
            key={product.termMonths}
            product={product}
            savingPercent={getSavingPercent(product, products)}
            isSelected={product.termMonths === termMonths}
            onPress={() => onChange(product.termMonths)}
            disabled={disabled}
          />
        ))}
      </View>
    </View>
  );
}
