import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { expect, test } from "vitest";
import { API_OPERATIONS } from "../../src/http/openapi.js";
import { createOpenJob } from "../support/jobFactories.js";
import { buildNearlyValidArbitrary, PROPERTY_SEED } from "../support/schemaArbitraries.js";
import { createUser } from "../support/userFactories.js";
import { createVenue } from "../support/venueFactories.js";
import { PRIVATE_OPERATIONS } from "./accessRules.js";

const RUN_COUNT = 30;
const operationsWithInput = API_OPERATIONS.filter(
  ({ parameters, requestBody }) => parameters.length > 0 || requestBody,
);

/** Returns a user who may call the operation, and ids of existing resources to call it with. */
async function createFixture(operationId) {
  const { owner, job } = await createOpenJob();
  const venue = await createVenue();
  const { user = await createUser(), id } = (await PRIVATE_OPERATIONS[operationId]?.()) ?? {};
  const ids = [owner.id, job.id, venue.id, user.id, randomUUID()];
  return { user, ids, pathIds: id ? [id] : ids };
}

function buildParameterArbitrary(parameters, location, ids) {
  const entries = parameters
    .filter((parameter) => parameter.in === location)
    .map(({ name, schema }) => [name, schema]);
  const required = location === "path" ? entries.map(([name]) => name) : [];
  const schema = { type: "object", required, properties: Object.fromEntries(entries) };
  return buildNearlyValidArbitrary(schema, ids);
}

function buildRequestArbitrary({ parameters, requestBody }, { ids, pathIds }) {
  const [contentType] = Object.keys(requestBody?.content ?? {});
  const schema = requestBody?.content[contentType].schema;
  return fc.record({
    pathValues: buildParameterArbitrary(parameters, "path", pathIds),
    queryValues: buildParameterArbitrary(parameters, "query", ids),
    contentType: fc.constant(contentType),
    body: schema ? buildNearlyValidArbitrary(schema, ids) : fc.constant(undefined),
  });
}

function encodeValue(value) {
  const text = typeof value === "string" ? value : JSON.stringify(value ?? null);
  return encodeURIComponent(text.toWellFormed());
}

function sendRequest(user, { method, path }, { pathValues, queryValues, contentType, body }) {
  const query = Object.entries(queryValues ?? {}).map((pair) => pair.map(encodeValue).join("="));
  const url = `${path.replace("{id}", encodeValue(pathValues?.id))}?${query.slice(0, 20).join("&")}`;
  const request = user[method](url);
  return contentType ? request.type(contentType).send(JSON.stringify(body)) : request;
}

test.each(operationsWithInput)("$operationId never responds with 5xx", async (operation) => {
  const fixture = await createFixture(operation.operationId);

  const property = fc.asyncProperty(buildRequestArbitrary(operation, fixture), async (request) => {
    const response = await sendRequest(fixture.user, operation, request);
    expect(response.status).toBeLessThan(500);
  });

  await fc.assert(property, { seed: PROPERTY_SEED, numRuns: RUN_COUNT, endOnFailure: true });
});
