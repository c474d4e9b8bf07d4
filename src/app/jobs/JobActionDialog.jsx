import ConfirmDialog from "@/components/common/ConfirmDialog";
import { useMutationRunner } from "@/hooks/useMutationRunner";
import { isConflictError } from "@/utils/jobStatus";

/**
 * A ConfirmDialog that runs the mutation `sendRequest`. A conflict closes it to reveal the
 * refreshed job; any other failure leaves it open for a retry.
 */
export default function JobActionDialog({ sendRequest, successMessage, onClose, ...dialogProps }) {
  const { runMutation, isRunning } = useMutationRunner();

  function handleConfirm() {
    runMutation(sendRequest, {
      successMessage,
      onSuccess: onClose,
      onError: (error) => isConflictError(error) && onClose(),
    });
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      isLoading={isRunning}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
