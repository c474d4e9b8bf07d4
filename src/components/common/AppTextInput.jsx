import { useLayoutEffect, useState } from "react";
import { TextInput } from "react-native";

import { useTheme } from "@/contexts/ThemeContext";
import { MAX_FONT_SCALE } from "@/styles/typography";

/**
 * Inside an overlay, `value` arrives one commit after the keystroke. The typed text stands in for
 * that commit; a stale `value` would move the native caret and end IME composition.
 */
function usePendingText(value, onChange) {
  const [pendingText, setPendingText] = useState(null);

  useLayoutEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- batched with the overlay's update
    if (pendingText !== null) setPendingText(null);
  }, [pendingText]);

  function handleChangeText(text) {
    setPendingText(text);
    onChange(text);
  }

  return [pendingText ?? value, handleChangeText];
}

/** A borderless TextInput with the app's font and colours. */
export default function AppTextInput({ value, onChange, className = "", ...inputProps }) {
  const { colors, colorScheme } = useTheme();
  const [text, handleChangeText] = usePendingText(value, onChange);

  return (
    <TextInput
      value={text}
      onChangeText={handleChangeText}
      placeholderTextColor={colors.foregroundMuted}
      cursorColor={colors.foreground}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`min-w-0 flex-1 px-0 font-regular text-input text-foreground outline-none ${className}`}
      {...inputProps}
    />
  );
}
