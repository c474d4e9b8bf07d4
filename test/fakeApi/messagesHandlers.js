import { buildJobSummary } from "../fixtures/jobs";
import { buildMapThread, buildThread } from "../fixtures/messages";
import { buildUserSummary } from "../fixtures/users";
import { createPage, throwProblem } from "./responses";

/** `messages` is in the order sent. */
export const createInitialState = () => ({ threads: [], messages: [] });

export function findThread(state, threadId) {
  return state.threads.find(({ id }) => id === threadId) ?? throwProblem("not_found");
}

/** Returns the messages of `threadId`, newest first. */
export function listMessages(state, threadId) {
  return state.messages.filter((message) => message.threadId === threadId).reverse();
}

function addLastMessage(state, thread) {
  const [lastMessage] = listMessages(state, thread.id);
  return { ...thread, lastMessage, lastAt: lastMessage?.sentAt ?? thread.lastAt };
}

function createThread(state, { userId, jobId }) {
  const counterpart = buildUserSummary({ id: userId });
  const thread = jobId
    ? buildThread({ counterpart, job: buildJobSummary({ id: jobId }) })
    : buildMapThread({ counterpart });
  state.threads.push(thread);
  return thread;
}

export const handlers = {
  "GET /threads": ({ state, query }) => {
    const threads = state.threads.map((thread) => addLastMessage(state, thread));
    return createPage(
      threads.sort((left, right) => right.lastAt.localeCompare(left.lastAt)),
      query,
    );
  },
  "POST /threads": ({ state, body }) =>
    state.threads.find(
      ({ counterpart, jobId }) => counterpart.id === body.userId && jobId === (body.jobId ?? null),
    ) ?? createThread(state, body),
  "GET /threads/{id}": ({ state, params }) => addLastMessage(state, findThread(state, params.id)),
  "GET /threads/{id}/messages": ({ state, params, query }) =>
    createPage(listMessages(state, params.id), query),
  "PUT /threads/{id}/read": ({ state, params }) => {
    findThread(state, params.id).unreadCount = 0;
  },
};
