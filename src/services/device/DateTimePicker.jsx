import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import PillButton from "@/components/common/PillButton";
import Sheet from "@/components/common/Sheet";
import { useTheme } from "@/contexts/ThemeContext";
import { combineDateAndTime, getDateKey, getTimeKey } from "@/utils/turkeyTime";

const TURKEY_TIME_ZONE = "Europe/Istanbul";
/** Any date after 2016, when Turkey moved to a fixed offset, can carry a time of day. */
const REFERENCE_DATE_KEY = "2020-01-01";
const MONDAY = 1;
/** Both locales have a 24-hour clock and weeks that start on Monday. */
const IOS_LOCALES = { en: "en-GB", tr: "tr-TR" };

function AndroidDialog({ pickerProps, onConfirm, onClose }) {
  const { t } = useTranslation();
  const { mode } = pickerProps;
  const handleValueChange = useEffectEvent((_, date) => onConfirm(date));
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...pickerProps,
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      positiveButton: { label: t("common.actions.done") },
      negativeButton: { label: t("common.actions.cancel") },
      onValueChange: handleValueChange,
      onDismiss: onClose,
      onError: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function IosSheet({ title, pickerProps, onConfirm, onClose }) {
  const { t, i18n } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const [draftDate, setDraftDate] = useState(pickerProps.value);

  return (
    <Sheet isVisible onClose={onClose} title={title}>
      <NativeDateTimePicker
        {...pickerProps}
        value={draftDate}
        onValueChange={(_, date) => setDraftDate(date)}
        display={pickerProps.mode === "date" ? "inline" : "spinner"}
        locale={IOS_LOCALES[i18n.language]}
        themeVariant={colorScheme}
        accentColor={colors.accent}
        style={{ alignSelf: "center" }}
      />
      <PillButton label={t("common.actions.done")} onPress={() => onConfirm(draftDate)} />
    </Sheet>
  );
}

/**
 * The system date or time picker in Turkey time, open while it is mounted. `initialValue` and the
 * argument of `onConfirm` are `yyyy-MM-dd` in `date` mode and `HH:mm` in `time` mode.
 */
export default function DateTimePicker({
  mode,
  title,
  initialValue,
  minimumKey,
  maximumKey,
  onConfirm,
  onClose,
}) {
  const PlatformPicker = Platform.OS === "android" ? AndroidDialog : IosSheet;
  const isDateMode = mode === "date";
  const pickerProps = {
    mode,
    timeZoneName: TURKEY_TIME_ZONE,
    value: isDateMode
      ? combineDateAndTime(initialValue, "12:00")
      : combineDateAndTime(REFERENCE_DATE_KEY, initialValue),
    minimumDate: minimumKey && combineDateAndTime(minimumKey, "00:00"),
    maximumDate: maximumKey && combineDateAndTime(maximumKey, "23:59"),
  };

  return (
    <PlatformPicker
      title={title}
      pickerProps={pickerProps}
      onConfirm={(date) => onConfirm(isDateMode ? getDateKey(date) : getTimeKey(date))}
      onClose={onClose}
    />
  );
}
