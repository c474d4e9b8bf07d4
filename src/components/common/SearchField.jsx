import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppTextInput from "@/components/common/AppTextInput";
import Icon from "@/components/common/Icon";
import IconButton from "@/components/common/IconButton";

/** `placeholder` is also the accessible name. */
export default function SearchField({
  value,
  onChange,
  placeholder,
  className = "",
  ...inputProps
}) {
  const { t } = useTranslation();

  return (
    <View className={`flex-row items-center gap-2 rounded-full bg-surface-muted pl-4 ${className}`}>
      <Icon name="search" size={18} color="foregroundMuted" />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChange={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-11 py-2"
        {...inputProps}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          color="foregroundMuted"
          label={t("common.actions.clearSearch")}
          onPress={() => onChange("")}
        />
      ) : null}
    </View>
  );
}
