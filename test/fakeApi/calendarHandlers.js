import { buildNote } from "../fixtures/calendar";
import { createId } from "../fixtures/ids";
import { createPage, throwProblem } from "./responses";

export const createInitialState = () => ({ calendarItems: [] });

function findItem(state, jobId) {
  return state.calendarItems.find(({ id }) => id === jobId) ?? throwProblem("not_found");
}

/** `listName` is "notes" or "alarms". */
function findRecord(state, listName, recordId) {
  const records = state.calendarItems.flatMap((item) => item[listName]);
  return records.find(({ id }) => id === recordId) ?? throwProblem("not_found");
}

function addRecord(state, listName, record) {
  findItem(state, record.jobId)[listName].push(record);
  return record;
}

function deleteRecord(state, listName, recordId) {
  const item = findItem(state, findRecord(state, listName, recordId).jobId);
  item[listName] = item[listName].filter(({ id }) => id !== recordId);
}

function listItems(state, { from, to }) {
  return state.calendarItems
    .filter(({ startAt }) => !from || new Date(startAt) >= new Date(from))
    .filter(({ startAt }) => !to || new Date(startAt) < new Date(to))
    .sort((first, second) => new Date(first.startAt) - new Date(second.startAt));
}

export const handlers = {
  "GET /me/calendar": ({ state, query }) => createPage(listItems(state, query), query),
  "GET /me/calendar/{id}": ({ state, params }) => findItem(state, params.id),

  "POST /jobs/{id}/notes": ({ state, params, body }) =>
    addRecord(state, "notes", buildNote({ jobId: params.id, ...body })),
  "PUT /notes/{id}": ({ state, params, body }) =>
    Object.assign(findRecord(state, "notes", params.id), body),
  "DELETE /notes/{id}": ({ state, params }) => deleteRecord(state, "notes", params.id),

  "POST /jobs/{id}/alarms": ({ state, params, body }) =>
    addRecord(state, "alarms", { id: createId(), jobId: params.id, ...body }),
  "DELETE /alarms/{id}": ({ state, params }) => deleteRecord(state, "alarms", params.id),
};
