import { expect, test } from "vitest";
import {
  createAssignedJob,
  createClaimedJob,
  fetchNotificationTypes,
} from "../support/jobFactories.js";
import { fetchAllPages } from "../support/paging.js";
import { clock } from "../support/testServer.js";
import { createUser } from "../support/userFactories.js";

function markPayment(user, job, isSettled = true) {
  return user.put(`/assignments/${job.assignment.id}/payment`, { isSettled });
}

async function fetchSummary(user) {
  const response = await user.get("/me/fees/summary").expect(200);
  return response.body;
}

test("the fee and the expenses are due from the claim", async () => {
  const { owner, assignee } = await createClaimedJob({ report: { expensesKurus: 8500 } });

  expect(await fetchSummary(owner)).toMatchObject({ toPayKurus: 258_500, toReceiveKurus: 0 });
  expect(await fetchSummary(assignee)).toMatchObject({ toPayKurus: 0, toReceiveKurus: 258_500 });
});

test("refuses a payment mark before the claim", async () => {
  const { owner, job } = await createAssignedJob();

  const response = await markPayment(owner, job);

  expect(response.status).toBe(404);
});

test("the owner's mark does not settle the assignee's side", async () => {
  const { owner, assignee, job } = await createClaimedJob();

  await markPayment(owner, job);

  expect(await fetchSummary(owner)).toMatchObject({ toPayKurus: 0 });
  expect(await fetchSummary(assignee)).toMatchObject({ toReceiveKurus: 250_000 });
});

test("the assignee's mark settles both sides", async () => {
  const { owner, assignee, job } = await createClaimedJob();

  await markPayment(assignee, job);

  expect(await fetchSummary(owner)).toMatchObject({ toPayKurus: 0 });
  expect(await fetchSummary(assignee)).toMatchObject({ toReceiveKurus: 0 });
});

test("a mark can be cleared", async () => {
  const { owner, job } = await createClaimedJob();
  await markPayment(owner, job);

  const response = await markPayment(owner, job, false);

  expect(response.body).toMatchObject({ paidAt: null, isSettled: false });
});

test("a repeated mark notifies the other party once", async () => {
  const { owner, assignee, job } = await createClaimedJob();

  await Promise.all([markPayment(owner, job), markPayment(owner, job)]);

  expect(await fetchNotificationTypes(assignee)).toEqual(["fee_paid", "job_assigned"]);
});

test.each(["owner", "assignee"])(
  "the %s keeps a claimed fee after a cancellation",
  async (role) => {
    const { job, ...users } = await createClaimedJob();
    await users.owner.post(`/jobs/${job.id}/reject-completion`, { note: "No record" });
    await users.owner.post(`/jobs/${job.id}/cancel`);

    const response = await users[role].get("/me/fees");

    expect(response.body.items).toMatchObject([
      { feeKurus: 250_000, job: { status: "cancelled" } },
    ]);
  },
);

test("a receivable fee does not carry the owner's IBAN", async () => {
  const owner = await createUser({ iban: "TR330006100519786457841326" });
  const { assignee } = await createClaimedJob({ owner });

  const response = await assignee.get("/me/fees");

  expect(response.body.items).toMatchObject([{ iban: null }]);
});

test("pages through both directions, newest claim first", async () => {
  const { owner: user } = await createClaimedJob();
  clock.advance({ hours: 1 });
  await createClaimedJob({ assignee: user });

  const fees = await fetchAllPages(user, "/me/fees", { limit: 1 });

  expect(fees.map(({ direction }) => direction)).toEqual(["receivable", "payable"]);
});

test("totals each month in Turkey time", async () => {
  clock.set("2030-03-31T23:30:00+03:00");
  const { assignee } = await createClaimedJob({ feeKurus: 100 });
  clock.set("2030-04-01T00:30:00+03:00");
  await createClaimedJob({ assignee, feeKurus: 200 });

  const { months } = await fetchSummary(assignee);

  expect(months).toEqual([
    { month: "2030-04", payableKurus: 0, receivableKurus: 200 },
    { month: "2030-03", payableKurus: 0, receivableKurus: 100 },
  ]);
});
