import DiscardDialog from "@/components/common/DiscardDialog";
import Sheet from "@/components/common/Sheet";
import { useDisclosure } from "@/hooks/useDisclosure";

/** A Sheet that is visible while mounted, and asks before closing if it `hasUnsavedChanges`. */
export default function FormSheet({ hasUnsavedChanges, onClose, ...sheetProps }) {
  const discardDialog = useDisclosure();

  return (
    <>
      <Sheet isVisible onClose={hasUnsavedChanges ? discardDialog.open : onClose} {...sheetProps} />
      <DiscardDialog
        isVisible={discardDialog.isVisible}
        onConfirm={onClose}
        onClose={discardDialog.close}
      />
    </>
  );
}
