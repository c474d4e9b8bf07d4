import Overlay from "@/components/common/Overlay";
import SheetPanel from "@/components/common/SheetPanel";

/** A modal bottom sheet. The remaining props are those of SheetPanel. */
export default function Sheet({ isVisible, onClose, ...panelProps }) {
  if (!isVisible) return null;
  return (
    <Overlay alignment="flex-end" onClose={onClose}>
      <SheetPanel onClose={onClose} {...panelProps} />
    </Overlay>
  );
}
