import { beforeAll, expect, test } from "vitest";
import { grantEntitlement } from "../support/membershipFactories.js";
import { createMessage } from "../support/messageFactories.js";
import { createUser, createUsers } from "../support/userFactories.js";
import { createVenue, startPresence } from "../support/venueFactories.js";
import { createActiveUsers, PERSONAL_FIELDS } from "./accountFixture.js";

let user;
let counterpart;

beforeAll(async () => {
  ({ user, counterpart } = await createActiveUsers());
});

test("contains every personal field", async () => {
  const { body } = await user.get("/me/export");

  expect(body.profile).toMatchObject({ ...PERSONAL_FIELDS, phone: user.phone });
});

test("contains what the user wrote", async () => {
  const { body } = await user.get("/me/export");

  expect(body).toMatchObject({
    caseDetails: [{ instructions: "PrivateToUser case" }],
    notes: [{ text: "PrivateToUser note" }],
    sentMessages: [{ text: "PrivateToUser message" }],
    uploadedFiles: [{ fileName: "PrivateToUser.pdf" }],
    abuseReports: [{ note: "PrivateToUser report" }],
  });
});

test("contains the stored language", async () => {
  const turkishUser = await createUser({ language: "tr" });

  const { body } = await turkishUser.get("/me/export");

  expect(body.profile.language).toBe("tr");
});

test("contains the venue at which the user was contacted", async () => {
  const [presentUser, sender] = await createUsers(2);
  const venue = await createVenue();
  await startPresence(presentUser, venue);
  await grantEntitlement(sender, "mapContact");
  const { body: thread } = await sender.post("/threads", { userId: presentUser.id });
  await createMessage(sender, thread);

  const { body } = await presentUser.get("/me/export");

  expect(body.threads).toMatchObject([{ counterpartId: sender.id, venueName: venue.name }]);
});

test("has rows in every section for a user of every feature", async () => {
  const { body } = await user.get("/me/export").expect(200);

  expect(Object.keys(body).filter((section) => body[section].length === 0)).toEqual([]);
});

test("contains nothing that is private to another user", async () => {
  const privateValues = [...Object.values(PERSONAL_FIELDS), "PrivateToUser"];

  const { text } = await counterpart.get("/me/export").expect(200);

  expect(privateValues.filter((value) => text.includes(value))).toEqual([]);
});

test("contains no push token or store receipt", async () => {
  const { text } = await user.get("/me/export").expect(200);

  expect(text).not.toMatch(/push-token|fake:/);
});
