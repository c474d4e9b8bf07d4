import { useFormik } from "formik";

import { useMutationRunner } from "@/hooks/useMutationRunner";
import { isConflictError } from "@/utils/jobStatus";

/**
 * Returns the formik of a sheet that submits `sendRequest(values)`. A conflict closes the sheet to
 * reveal the refreshed job; any other failure keeps it open with its values.
 */
export function useJobActionForm({
  initialValues,
  validationSchema,
  sendRequest,
  successMessage,
  onClose,
}) {
  const { runMutation } = useMutationRunner();

  function handleSubmit(values, form) {
    return runMutation(() => sendRequest(values), {
      form,
      successMessage,
      onSuccess: () => {
        onClose();
        form.resetForm();
      },
      onError: (error) => isConflictError(error) && onClose(),
    });
  }

  return useFormik({ initialValues, validationSchema, onSubmit: handleSubmit });
}
