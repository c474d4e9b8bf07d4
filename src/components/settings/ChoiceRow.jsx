import ListRow from "@/components/common/ListRow";
import OptionSheet from "@/components/common/OptionSheet";
import { useDisclosure } from "@/hooks/useDisclosure";

/** A setting that shows its current option and opens a sheet of all `options`. */
export default function ChoiceRow({ icon, title, options, value, onChange }) {
  const sheet = useDisclosure();
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <ListRow icon={icon} title={title} subtitle={selectedOption.label} onPress={sheet.open} />
      <OptionSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        title={title}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
