import { Picker } from "@react-native-picker/picker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";

import FieldLayout from "@/components/common/FieldLayout";
import PickerButton from "@/components/common/PickerButton";
import PickerFrame from "@/components/common/PickerFrame";
import PillButton from "@/components/common/PillButton";
import Sheet from "@/components/common/Sheet";
import { useTheme } from "@/contexts/ThemeContext";
import { useDisclosure } from "@/hooks/useDisclosure";
import { fontFamilies } from "@/styles/typography";

const COVERED_PICKER_STYLE = {
  position: "absolute",
  top: "4%",
  left: "4%",
  width: "92%",
  height: "92%",
};

function renderItems(options) {
  return options.map(({ value, label }) => <Picker.Item key={value} value={value} label={label} />);
}

/** iOS draws the picker as a tall wheel, so it opens in a sheet and Done commits the choice. */
function WheelSelect({ label, options, value, onChange, frameProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sheet = useDisclosure();
  const [draftValue, setDraftValue] = useState(value);

  function handleOpen() {
    setDraftValue(value);
    sheet.open();
  }

  function handleDone() {
    sheet.close();
    onChange(draftValue);
  }

  return (
    <>
      <PickerButton label={label} onPress={handleOpen} {...frameProps} />
      <Sheet isVisible={sheet.isVisible} onClose={sheet.close} title={label}>
        <Picker
          accessibilityLabel={label}
          selectedValue={draftValue}
          onValueChange={(_, index) => setDraftValue(options[index].value)}
          itemStyle={{ color: colors.foreground, fontFamily: fontFamilies.regular }}
        >
          {renderItems(options)}
        </Picker>
        <PillButton label={t("common.actions.done")} onPress={handleDone} />
      </Sheet>
    </>
  );
}

/** The Android control cannot be styled, so the frame covers it and lets touches through. */
function DialogSelect({ label, options, value, onChange, frameProps }) {
  return (
    <View>
      <Picker
        accessibilityLabel={label}
        prompt={label}
        enabled={!frameProps.disabled}
        selectedValue={value}
        onValueChange={(_, index) => onChange(options[index].value)}
        style={COVERED_PICKER_STYLE}
      >
        {renderItems(options)}
      </Picker>
      <View aria-hidden className="pointer-events-none">
        <PickerFrame {...frameProps} />
      </View>
    </View>
  );
}

/** A labelled native picker. While `value` matches no option, it shows `placeholder`. */
export default function SelectField({
  label,
  options,
  value,
  onChange,
  error,
  hint,
  placeholder,
  icon,
  iconColor,
  disabled = false,
  className,
}) {
  const { t } = useTranslation();
  const Select = Platform.OS === "ios" ? WheelSelect : DialogSelect;
  const selectedOption = options.find((option) => option.value === value);
  const placeholderOption = { value, label: placeholder ?? t("common.select") };

  function handleChange(nextValue) {
    if (nextValue !== value) onChange(nextValue);
  }

  return (
    <FieldLayout label={label} error={error} hint={hint} className={className}>
      <Select
        label={label}
        options={selectedOption ? options : [placeholderOption, ...options]}
        value={value}
        onChange={handleChange}
        frameProps={{
          valueLabel: selectedOption?.label,
          placeholder,
          icon,
          iconColor,
          trailingIcon: "chevron-down",
          isInvalid: Boolean(error),
          disabled,
        }}
      />
    </FieldLayout>
  );
}
