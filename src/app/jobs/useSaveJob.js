import { useIdempotencyKey } from "@/hooks/useIdempotencyKey";
import { useCreateJobMutation, useUpdateJobMutation } from "@/store/jobsApi";

/**
 * Returns `saveJob(input)`, which updates `jobId` or, without it, creates one job however often it
 * is called. It resolves to `{ data }` or `{ error }`.
 */
export function useSaveJob(jobId) {
  const idempotencyKey = useIdempotencyKey();
  const [createJob] = useCreateJobMutation();
  const [updateJob] = useUpdateJobMutation();

  return async function saveJob(input) {
    if (jobId) {
      return updateJob({ jobId, ...input });
    }
    const result = await createJob({ idempotencyKey, ...input });
    if (result.error?.code === "idempotency_key_reused") {
      // An attempt that timed out did create the job, and the form has been changed since.
      return updateJob({ jobId: result.error.jobId, ...input });
    }
    return result;
  };
}
