import OptionSheet from "@/components/common/OptionSheet";
import FilterChip from "@/components/jobs/FilterChip";
import { useDisclosure } from "@/hooks/useDisclosure";

/** A filter whose `value` is one of `options`, or "" when it is unset. */
export default function OptionFilterChip({
  title,
  unfilteredOption,
  options,
  value,
  onOpen,
  onChange,
}) {
  const sheet = useDisclosure();
  const valueLabel = options.find((option) => option.value === value)?.label ?? value;

  function handlePress() {
    sheet.open();
    onOpen?.();
  }

  return (
    <>
      <FilterChip
        title={title}
        valueLabel={valueLabel}
        onPress={handlePress}
        onClear={() => onChange("")}
      />
      <OptionSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        title={title}
        options={[{ ...unfilteredOption, value: "" }, ...options]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
