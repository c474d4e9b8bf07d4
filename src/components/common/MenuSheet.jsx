import { View } from "react-native";

import ListRow from "@/components/common/ListRow";
import Sheet from "@/components/common/Sheet";

/** @typedef {{ label: string, icon: string, onPress: () => void, isDestructive?: boolean }} MenuItem */

/** A sheet of {@link MenuItem} actions. It closes before it calls an item's `onPress`. */
export default function MenuSheet({ items, onClose, ...sheetProps }) {
  function handleSelect(item) {
    onClose();
    item.onPress();
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <View>
        {items.map((item) => (
          <ListRow
            key={item.label}
            title={item.label}
            icon={item.icon}
            isDestructive={item.isDestructive}
            hasChevron={false}
            onPress={() => handleSelect(item)}
            className="-my-1"
          />
        ))}
      </View>
    </Sheet>
  );
}
