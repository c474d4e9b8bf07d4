import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import AppText from "@/components/common/AppText";
import { useTheme } from "@/contexts/ThemeContext";
import { extractSignInCode, SIGN_IN_CODE_LENGTH } from "@/utils/signInInput";

// iOS sends no touches, and so offers no Paste, to a view whose opacity is under 0.01.
const COVERING_INPUT_STYLE = [StyleSheet.absoluteFill, { opacity: 0.015 }];

function getBorderClassName({ isInvalid, isActive }) {
  if (isInvalid) return "border-accent";
  return isActive ? "border-foreground" : "border-outline-strong";
}

/** One cell per digit, under a single invisible input that takes typing, paste and autofill. */
export default function CodeInput({ label, value, onChange, isInvalid }) {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, SIGN_IN_CODE_LENGTH - 1) : -1;

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`min-h-14 flex-1 items-center justify-center rounded-field border-[1.5px] ${getBorderClassName({ isInvalid, isActive: index === activeIndex })}`}
          >
            <AppText variant="title">{value[index]}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        aria-invalid={isInvalid}
        value={value}
        onChangeText={(text) => onChange(extractSignInCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={colorScheme}
        caretHidden
        style={[COVERING_INPUT_STYLE, { color: colors.surface }]}
      />
    </View>
  );
}
