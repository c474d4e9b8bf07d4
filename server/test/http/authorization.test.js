import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { API_OPERATIONS } from "../../src/http/openapi.js";
import { anonymous } from "../support/testServer.js";
import { createUser, suspendUser } from "../support/userFactories.js";
import { MEMBER_OPERATIONS, PRIVATE_OPERATIONS, PUBLIC_OPERATIONS } from "./accessRules.js";

const privateOperations = API_OPERATIONS.filter(
  ({ operationId }) => operationId in PRIVATE_OPERATIONS,
);

function callOperation(client, { method, path }, { id = randomUUID(), body, file } = {}) {
  const request = client[method](path.replace("{id}", id), body);
  return file ? request.attach("file", file, "record.pdf") : request;
}

/** Calls every operation with a new client; returns those that do not respond with `errorCode`. */
async function listUnrefusedOperations(createClient, errorCode) {
  const operationIds = [];
  for (const operation of API_OPERATIONS) {
    const response = await callOperation(await createClient(), operation);
    if (response.body.code !== errorCode) operationIds.push(operation.operationId);
  }
  return operationIds.sort();
}

async function createSuspendedUser() {
  const user = await createUser();
  await suspendUser(user);
  return user;
}

test("accessRules.js states one expectation for every operation in openapi.yaml", () => {
  const statedIds = [
    ...PUBLIC_OPERATIONS,
    ...MEMBER_OPERATIONS,
    ...Object.keys(PRIVATE_OPERATIONS),
  ];

  expect(statedIds.sort()).toEqual(API_OPERATIONS.map(({ operationId }) => operationId).sort());
});

test("an anonymous client reaches only the public operations", async () => {
  const operationIds = await listUnrefusedOperations(() => anonymous, "unauthorized");

  expect(operationIds).toEqual(PUBLIC_OPERATIONS.toSorted());
});

test("a user without a profile reaches only the public and account operations", async () => {
  const createNewUser = () => createUser({ hasProfile: false });

  const operationIds = await listUnrefusedOperations(createNewUser, "profile_required");

  const accountIds = ["getMe", "updateMe", "deleteMe", "exportMe", "listProvinces"];
  const sessionIds = ["deleteSession", "deleteOtherSessions"];
  expect(operationIds).toEqual([...PUBLIC_OPERATIONS, ...accountIds, ...sessionIds].sort());
});

test("a suspended user can only read, export and delete the account, and sign out", async () => {
  const operationIds = await listUnrefusedOperations(createSuspendedUser, "account_suspended");

  const accountIds = ["getMe", "exportMe", "deleteMe", "deleteSession"];
  expect(operationIds).toEqual([...PUBLIC_OPERATIONS, ...accountIds].sort());
});

test.each(privateOperations)("$operationId refuses an unrelated user", async (operation) => {
  const rule = await PRIVATE_OPERATIONS[operation.operationId]();
  const { user, refusalCodes = ["forbidden", "not_found"], ...request } = rule;
  const unrelatedUser = await createUser();

  const response = await callOperation(unrelatedUser, operation, request);

  expect(response.body.code).toBeOneOf(refusalCodes);
  // Shows that the caller, and not the request, was the reason.
  expect((await callOperation(user, operation, request)).status).toBeLessThan(300);
});
