import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppTextInput from "@/components/common/AppTextInput";
import FieldError from "@/components/common/FieldError";
import IconButton from "@/components/common/IconButton";
import { MESSAGE_INPUT_LIMITS } from "@/generated/fieldLimits";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";
import { countCharacters } from "@/utils/turkishText";

const MAX_TEXT_LENGTH = MESSAGE_INPUT_LIMITS.text.maxLength;

/** Text over the limit is kept and explained, never truncated. `onSend` gets the trimmed text. */
export default function MessageComposer({ value, onChange, onSend }) {
  const { t } = useTranslation();
  // A short window must still show the last message above the composer and the keyboard.
  const maxHeightClassName = useIsShortWindow() ? "max-h-24" : "max-h-32";
  const text = value.trim();
  const length = countCharacters(text);
  const isTooLong = length > MAX_TEXT_LENGTH;

  return (
    <View className="gap-2">
      {isTooLong ? (
        <FieldError message={t("messages.composer.tooLong", { length, max: MAX_TEXT_LENGTH })} />
      ) : null}
      <View className="flex-row items-end gap-2">
        <View className="flex-1 flex-row rounded-[22px] bg-surface-muted px-4">
          <AppTextInput
            multiline
            aria-label={t("messages.composer.label")}
            placeholder={t("messages.composer.label")}
            value={value}
            onChange={onChange}
            className={`min-h-11 py-3 ${maxHeightClassName}`}
          />
        </View>
        <IconButton
          variant="primary"
          icon="arrow-up"
          label={t("messages.composer.send")}
          disabled={!text || isTooLong}
          onPress={() => onSend(text)}
        />
      </View>
    </View>
  );
}
