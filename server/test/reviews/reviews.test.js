import { expect, test } from "vitest";
import { createCompletedJob } from "../support/jobFactories.js";
import { fetchAllPages } from "../support/paging.js";
import { clock } from "../support/testServer.js";
import { createUser, suspendUser } from "../support/userFactories.js";

/** Completes a job and lets its owner review the assignee. */
async function createReview({ assignee, stars = 5, comment } = {}) {
  const { job, ...users } = await createCompletedJob({ assignee });
  const response = await users.owner.post(`/jobs/${job.id}/rate`, { stars, comment }).expect(201);
  return { ...users, job, review: response.body };
}

async function fetchRating(user) {
  const { ratingAvg, ratingCount } = (await user.get(`/users/${user.id}`)).body;
  return { ratingAvg, ratingCount };
}

test("each party's review counts toward the other's rating", async () => {
  const { owner, assignee, job } = await createReview({ stars: 5 });

  await assignee.post(`/jobs/${job.id}/rate`, { stars: 3 });

  expect(await fetchRating(assignee)).toEqual({ ratingAvg: 5, ratingCount: 1 });
  expect(await fetchRating(owner)).toEqual({ ratingAvg: 3, ratingCount: 1 });
});

test("rounds an average of 4.35 to 4.4", async () => {
  const assignee = await createUser();
  const starValues = [...Array(7).fill(5), ...Array(13).fill(4)];

  await Promise.all(starValues.map((stars) => createReview({ assignee, stars })));

  expect(await fetchRating(assignee)).toEqual({ ratingAvg: 4.4, ratingCount: 20 });
});

test.each([
  ["stars", { stars: 0 }],
  ["stars", { stars: 6 }],
  ["stars", { stars: 4.5 }],
  ["comment", { stars: 5, comment: "a".repeat(501) }],
])("refuses an invalid %s", async (field, body) => {
  const { owner, job } = await createCompletedJob();

  const response = await owner.post(`/jobs/${job.id}/rate`, body);

  expect(response.body).toMatchObject({ status: 400, errors: [{ field }] });
});

test.each([
  ["owner", "assignee"],
  ["assignee", "owner"],
])("refuses a review by the %s of a deleted %s", async (authorRole, targetRole) => {
  const { job, ...users } = await createCompletedJob();
  await users[targetRole].delete("/me").expect(204);

  const response = await users[authorRole].post(`/jobs/${job.id}/rate`, { stars: 1 });

  expect(response.body).toMatchObject({ status: 409, code: "job_status_conflict" });
});

test("an edit on the seventh day replaces the stars in the average", async () => {
  const { owner, assignee, review } = await createReview({ stars: 5 });
  clock.advance({ days: 7 });

  await owner.put(`/reviews/${review.id}`, { stars: 2 }).expect(200);

  expect(await fetchRating(assignee)).toEqual({ ratingAvg: 2, ratingCount: 1 });
});

test("refuses an edit after 7 days from creation, whatever edits came between", async () => {
  const { owner, review } = await createReview();
  clock.advance({ days: 6 });
  await owner.put(`/reviews/${review.id}`, { stars: 4 }).expect(200);
  clock.advance({ days: 1, seconds: 1 });

  const response = await owner.put(`/reviews/${review.id}`, { stars: 1 });

  expect(response.body).toMatchObject({ status: 409, code: "review_locked" });
});

test("refuses an edit by the review's target", async () => {
  const { assignee, review } = await createReview({ stars: 1 });

  const response = await assignee.put(`/reviews/${review.id}`, { stars: 5 });

  expect(response.status).toBe(404);
});

test("pages through received reviews, newest first", async () => {
  const { assignee } = await createReview({ comment: "First" });
  clock.advance({ hours: 1 });
  await createReview({ assignee, comment: "Second" });

  const reviews = await fetchAllPages(assignee, `/users/${assignee.id}/reviews`, { limit: 1 });

  expect(reviews.map(({ comment }) => comment)).toEqual(["Second", "First"]);
});

test.each([
  ["has blocked the viewer", (user, viewer) => user.put(`/me/blocks/${viewer.id}`).expect(204)],
  ["is suspended", (user) => suspendUser(user)],
  ["is deleted", (user) => user.delete("/me").expect(204)],
])("hides the reviews of a user who %s", async (_description, hideUser) => {
  const { assignee } = await createReview();
  const viewer = await createUser();
  await hideUser(assignee, viewer);

  const response = await viewer.get(`/users/${assignee.id}/reviews`);

  expect(response.body.code).toBe("not_found");
});

test("lists the reviews of a user whom the viewer has blocked", async () => {
  const { owner, assignee, review } = await createReview();
  await owner.put(`/me/blocks/${assignee.id}`).expect(204);

  const response = await owner.get(`/users/${assignee.id}/reviews`);

  expect(response.body.items).toMatchObject([{ id: review.id }]);
});
