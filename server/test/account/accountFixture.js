import { buildFakeReceipt } from "../../dev/fakeReceiptValidators.js";
import { createAttachment } from "../support/attachmentFactories.js";
import {
  createApplication,
  createAssignedJob,
  createCompletedJob,
  createOpenJob,
} from "../support/jobFactories.js";
import { followCities, grantEntitlement } from "../support/membershipFactories.js";
import { createMessage, registerDevice } from "../support/messageFactories.js";
import { getWrongCode, requestCode, verifyCode } from "../support/signIn.js";
import { clock } from "../support/testServer.js";
import { createUser } from "../support/userFactories.js";
import { createVenue, startPresence } from "../support/venueFactories.js";

/** Values that occur nowhere else, so that a test can search for them. */
export const PERSONAL_FIELDS = {
  email: "gulizar@example.com",
  fullName: "Gülizar Karabulut",
  barRegistryNo: "918273645546",
  phone: "5329876543",
  officeAddress: "Menekşe Sokak 9",
  taxOffice: "Kavaklıdere",
  taxNumber: "56473829100",
  iban: "TR330006100519786457841326",
};

export function buildPurchaseInput(user) {
  const purchase = { productId: "no_ads_1m", userId: user.id, purchasedAt: clock.now() };
  return { platform: "ios", receipt: buildFakeReceipt(purchase) };
}

/**
 * Lets `user` use every feature, with `counterpart` as their assignee. Each private text that `user`
 * writes starts with `label`.
 */
async function createActivity(user, { counterpart, label }) {
  await verifyCode(user.email, getWrongCode(await requestCode(user.email)));
  await registerDevice(user, { token: `${label}-push-token` });
  await followCities(user, [{ city: "Ankara" }]).expect(200);
  await grantEntitlement(user, "cityAlerts");
  await user.post("/purchases", buildPurchaseInput(user)).expect(200);
  await startPresence(user, await createVenue());

  const { job } = await createAssignedJob({ owner: user, assignee: counterpart });
  await user.put(`/jobs/${job.id}/case-details`, { instructions: `${label} case` }).expect(200);
  await user.post(`/jobs/${job.id}/notes`, { text: `${label} note` }).expect(201);
  await user.post(`/jobs/${job.id}/alarms`, { minutesBefore: 30 }).expect(201);
  await createAttachment(user, job, { fileName: `${label}.pdf` });
  await counterpart.post(`/jobs/${job.id}/acknowledge`).expect(200);
  const { body: thread } = await user.post("/threads", { userId: counterpart.id, jobId: job.id });
  await createMessage(user, thread, `${label} message`);

  const { job: completedJob } = await createCompletedJob({ owner: user, assignee: counterpart });
  await user.post(`/jobs/${completedJob.id}/rate`, { stars: 4 }).expect(201);

  const { job: openJob } = await createOpenJob();
  await createApplication(user, openJob, { message: `${label} application` });

  const { id: targetId } = await createUser();
  const report = { targetType: "user", targetId, reason: "spam", note: `${label} report` };
  await user.post("/abuse-reports", report).expect(204);
  await user.put(`/me/blocks/${targetId}`).expect(204);
}

/** Creates `user`, with `PERSONAL_FIELDS`, and `counterpart`; each has used every feature. */
export async function createActiveUsers() {
  const user = await createUser(PERSONAL_FIELDS);
  const counterpart = await createUser();
  await createActivity(user, { counterpart, label: "PrivateToUser" });
  await createActivity(counterpart, { counterpart: user, label: "PrivateToCounterpart" });
  return { user, counterpart };
}
