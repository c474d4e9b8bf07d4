import { useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "@/utils/errorMessages";
import { logger } from "@/utils/logger";
import { showErrorToast, showSuccessToast } from "@/utils/toasts";

/**
 * @typedef {object} MutationOptions
 * @property {string} [successMessage] Shown as a toast.
 * @property {(data: any) => void} [onSuccess]
 * @property {(error: import("@/utils/errorMessages").RequestError) => void} [onError]
 * @property {string[]} [silentCodes] Error codes that `onError` presents, so they get no toast.
 * @property {import("formik").FormikHelpers<any>} [form] Receives the server's field errors.
 * @property {Record<string, string>} [fieldNames] Form field by API field, where the two differ.
 */

async function settleMutation(mutate) {
  try {
    return await mutate();
  } catch (error) {
    logger.error("A mutation threw:", error);
    return { error };
  }
}

function showFieldErrors(fieldErrors, { form, fieldNames = {} }, t) {
  for (const { field, code } of fieldErrors) {
    const name = fieldNames[field] ?? field;
    form.setFieldTouched(name, true, false);
    form.setFieldError(name, t([`errors.fields.${code}`, "errors.fields.invalid"]));
  }
}

function reportError(error, options, t) {
  if (options.form && error.errors) showFieldErrors(error.errors, options, t);
  if (!options.silentCodes?.includes(error.code)) showErrorToast(getErrorMessage(error, t));
  options.onError?.(error);
}

function reportSuccess(data, { successMessage, onSuccess }) {
  if (successMessage) showSuccessToast(successMessage);
  onSuccess?.(data);
}

/**
 * Runs one user action at a time and presents its outcome. `mutate` resolves to RTK Query's
 * `{ data }` or `{ error }`. `runMutation` never rejects, and resolves to true on success.
 *
 * @returns {{ runMutation: (mutate: Function, options?: MutationOptions) => Promise<boolean>, isRunning: boolean }}
 */
export function useMutationRunner() {
  const { t } = useTranslation();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the state update has disabled the button.
  const isRunningRef = useRef(false);

  const runMutation = useCallback(
    async (mutate, options = {}) => {
      if (isRunningRef.current) return false;
      isRunningRef.current = true;
      setIsRunning(true);
      const { data, error } = await settleMutation(mutate);
      isRunningRef.current = false;
      setIsRunning(false);

      if (error) reportError(error, options, t);
      else reportSuccess(data, options);
      return !error;
    },
    [t],
  );

  return { runMutation, isRunning };
}
