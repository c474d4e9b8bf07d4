import { runInTransaction } from "../../db/transaction.js";
import { ApiError } from "../../http/apiError.js";
import { recordCertificateFiling } from "../jobs/assignmentQueries.js";
import { assertJobRole, getJobDetail, lockJob } from "../jobs/jobDetail.js";
import { enqueueJobChange } from "../jobs/jobRealtime.js";

/** Records whether the authorisation certificate is filed on UYAP, and returns the job. */
export function saveCertificateFiling(pool, target, { isFiled }) {
  const { jobId, now } = target;
  return runInTransaction(pool, async (client) => {
    const job = await lockJob(client, target);
    assertJobRole(job, ["owner"]);
    if (!job.assigneeId) throw new ApiError("job_status_conflict");

    await recordCertificateFiling(client, { jobId, filedAt: isFiled ? now : null });
    await enqueueJobChange(client, jobId);
    return getJobDetail(client, target);
  });
}
