import Chip from "@/components/common/Chip";

/** Shows `title` while its filter is unset, and `valueLabel` with a clear button once it is set. */
export default function FilterChip({ title, valueLabel, onPress, onClear }) {
  if (!valueLabel) {
    return <Chip label={title} trailingIcon="chevron-down" onPress={onPress} />;
  }
  return (
    <Chip
      label={valueLabel}
      aria-label={`${title}: ${valueLabel}`}
      isSelected
      onPress={onPress}
      onClear={onClear}
    />
  );
}
