import { useState } from "react";
import { useTranslation } from "react-i18next";

import AppText from "@/components/common/AppText";
import AppTextInput from "@/components/common/AppTextInput";
import FieldFrame from "@/components/common/FieldFrame";
import FieldLayout from "@/components/common/FieldLayout";
import Icon from "@/components/common/Icon";
import { countCharacters } from "@/utils/turkishText";

// Longer text scrolls inside the field, so the caret and the counter stay above the keyboard.
const MULTILINE_CLASS_NAME = "my-2.5 max-h-[172px] min-h-[84px] py-0.5 leading-[21px]";

function CharacterCounter({ text, maxLength }) {
  const characterCount = countCharacters(text ?? "");

  return (
    <AppText variant="caption" color={characterCount > maxLength ? "accent" : undefined}>
      {`${characterCount}/${maxLength}`}
    </AppText>
  );
}

/**
 * A labelled text input. `maxLength` only shows a counter: pasted text is never truncated, so the
 * form's schema must reject a longer value.
 */
export default function TextField({
  label,
  value,
  onBlur,
  onFocus,
  error,
  hint,
  maxLength,
  suffix,
  trailing,
  icon,
  multiline = false,
  returnKeyType = "done",
  isOptional = false,
  className,
  ...inputProps
}) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const fullLabel = isOptional ? t("common.optionalLabel", { label }) : label;
  const counter = maxLength ? <CharacterCounter text={value} maxLength={maxLength} /> : null;

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldLayout
      label={fullLabel}
      labelAccessory={multiline ? counter : null}
      error={error}
      hint={hint}
      className={className}
    >
      <FieldFrame isInvalid={Boolean(error)} isFocused={isFocused}>
        {icon ? <Icon name={icon} size={18} color="foregroundMuted" /> : null}
        <AppTextInput
          aria-label={fullLabel}
          aria-invalid={Boolean(error)}
          accessibilityHint={error || hint}
          value={value}
          multiline={multiline}
          returnKeyType={multiline ? undefined : returnKeyType}
          // An iOS number pad has no return key, and its toolbar's default label is in English.
          inputAccessoryViewButtonLabel={t(`common.actions.${returnKeyType}`)}
          textAlignVertical={multiline ? "top" : "center"}
          onFocus={handleFocus}
          onBlur={handleBlur}
          className={multiline ? MULTILINE_CLASS_NAME : "min-h-12 py-2"}
          {...inputProps}
        />
        {multiline ? null : counter}
        {suffix ? <AppText variant="caption">{suffix}</AppText> : null}
        {trailing}
      </FieldFrame>
    </FieldLayout>
  );
}
