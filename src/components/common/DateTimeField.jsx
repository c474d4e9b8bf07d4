import FieldLayout from "@/components/common/FieldLayout";
import PickerButton from "@/components/common/PickerButton";
import { useTodayKey } from "@/contexts/CurrentTimeContext";
import { useServices } from "@/contexts/ServicesContext";
import { useDisclosure } from "@/hooks/useDisclosure";
import { useFormatters } from "@/hooks/useFormatters";
import { getDateKey } from "@/utils/turkeyTime";

const DEFAULT_TIME_KEY = "09:00";
const ICONS = { date: "calendar-outline", time: "time-outline" };

function clampDateKey(dateKey, minimumKey, maximumKey) {
  if (minimumKey && dateKey < minimumKey) return minimumKey;
  if (maximumKey && dateKey > maximumKey) return maximumKey;
  return dateKey;
}

/**
 * Picks a date (`yyyy-MM-dd`) or a time (`HH:mm`) in Turkey time; an empty `value` means none.
 * `minimumDate` and `maximumDate` are inclusive, each a date key or an instant.
 */
export default function DateTimeField({
  mode,
  label,
  value,
  onChange,
  error,
  hint,
  placeholder,
  minimumDate,
  maximumDate,
  isInvalid = false,
  disabled = false,
  className,
}) {
  const { DateTimePicker } = useServices();
  const { formatWeekdayDate } = useFormatters();
  const todayKey = useTodayKey();
  const picker = useDisclosure();
  const isDateMode = mode === "date";
  const minimumKey = minimumDate ? getDateKey(minimumDate) : undefined;
  const maximumKey = maximumDate ? getDateKey(maximumDate) : undefined;
  const initialValue = isDateMode
    ? clampDateKey(value || todayKey, minimumKey, maximumKey)
    : value || DEFAULT_TIME_KEY;

  function handleConfirm(nextValue) {
    picker.close();
    onChange(nextValue);
  }

  return (
    <FieldLayout label={label} error={error} hint={hint} className={className}>
      <PickerButton
        label={label}
        valueLabel={isDateMode && value ? formatWeekdayDate(value) : value}
        placeholder={placeholder}
        trailingIcon={ICONS[mode]}
        isInvalid={isInvalid || Boolean(error)}
        disabled={disabled}
        onPress={picker.open}
      />
      {picker.isVisible ? (
        <DateTimePicker
          mode={mode}
          title={label}
          initialValue={initialValue}
          minimumKey={minimumKey}
          maximumKey={maximumKey}
          onConfirm={handleConfirm}
          onClose={picker.close}
        />
      ) : null}
    </FieldLayout>
  );
}
