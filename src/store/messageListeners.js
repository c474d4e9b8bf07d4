import { api } from "@/store/api";
import {
  applyLastMessage,
  applyReadSequence,
  getLastSequence,
  hasMissingMessages,
  insertMessage,
} from "@/store/messageCache";
import { messagesApi, selectListedThreads } from "@/store/messagesApi";
import { patchQuery, refetchQuery } from "@/store/queryUpdates";
import {
  catchUpRequested,
  jobChanged,
  messageReceived,
  readReceiptReceived,
  threadChanged,
} from "@/store/realtimeActions";
import { selectUserId } from "@/store/sessionSlice";
import { selectVisibleThreadId } from "@/store/visibilitySlice";

const { getThread, listMessages, listThreads, markThreadRead, openThread } = messagesApi.endpoints;

function selectMessagePages(state, threadId) {
  return listMessages.select(threadId)(state).data?.pages;
}

function isThreadListBehind(state, threadId, lastSequence) {
  const thread = selectListedThreads(state).find(({ id }) => id === threadId);
  return !thread || getLastSequence(thread) < lastSequence;
}

/** Fetches messages even if the thread is not open, so that they can be read offline later. */
async function fetchMissingMessages(listenerApi, threadId, lastSequence) {
  const pages = selectMessagePages(listenerApi.getState(), threadId);
  if (!pages || hasMissingMessages(pages, lastSequence)) {
    await refetchQuery(listenerApi, listMessages, threadId);
  }
}

async function updateMessages({ payload: message }, listenerApi) {
  const { threadId, sequence } = message;
  await patchQuery(listenerApi, listMessages, threadId, ({ pages }) =>
    insertMessage(pages, message),
  );
  await fetchMissingMessages(listenerApi, threadId, sequence);
}

async function updateThreadList({ payload: message }, listenerApi) {
  const { dispatch, getState } = listenerApi;
  const isUnread =
    message.senderId !== selectUserId(getState()) &&
    message.threadId !== selectVisibleThreadId(getState());
  if (isUnread) dispatch(api.util.invalidateTags(["UnreadCount"]));

  await patchQuery(listenerApi, listThreads, undefined, ({ pages }) =>
    applyLastMessage(pages, message, { isUnread }),
  );
  if (isThreadListBehind(getState(), message.threadId, message.sequence)) {
    await refetchQuery(listenerApi, listThreads);
  }
}

async function recoverLostMessages({ payload: { threadId, lastSequence } }, listenerApi) {
  if (isThreadListBehind(listenerApi.getState(), threadId, lastSequence)) {
    listenerApi.dispatch(api.util.invalidateTags(["UnreadCount"]));
    await refetchQuery(listenerApi, listThreads);
  }
  await fetchMissingMessages(listenerApi, threadId, lastSequence);
}

function applyOwnReadSequence(listenerApi, receipt) {
  listenerApi.dispatch(api.util.invalidateTags(["UnreadCount"]));
  return patchQuery(listenerApi, listThreads, undefined, ({ pages }) =>
    applyReadSequence(pages, receipt),
  );
}

async function applyReadReceipt({ payload: receipt }, listenerApi) {
  const state = listenerApi.getState();

  if (receipt.userId !== selectUserId(state)) {
    await patchQuery(listenerApi, getThread, receipt.threadId, (thread) => {
      thread.counterpartReadSequence = Math.max(thread.counterpartReadSequence, receipt.sequence);
    });
  } else if (receipt.threadId !== selectVisibleThreadId(state)) {
    // The user has read the thread on another device.
    await applyOwnReadSequence(listenerApi, receipt);
  }
}

/** Refreshes the thread list, and then each unread or cached thread that is out of date. */
async function catchUpOnThreads(action, listenerApi) {
  await refetchQuery(listenerApi, listThreads);

  const state = listenerApi.getState();
  const threads = selectListedThreads(state).filter(
    (thread) => thread.unreadCount > 0 || selectMessagePages(state, thread.id),
  );
  for (const thread of threads) {
    await fetchMissingMessages(listenerApi, thread.id, getLastSequence(thread));
  }
}

/** A listed thread embeds the summary of its job. */
async function refreshThreadsOfJob({ payload: { jobId } }, listenerApi) {
  const threads = selectListedThreads(listenerApi.getState());
  if (threads.some((thread) => thread.jobId === jobId)) {
    await refetchQuery(listenerApi, listThreads);
  }
}

/** Keeps the cached threads and messages current. */
export function addMessageListeners(startListening) {
  startListening({ actionCreator: messageReceived, effect: updateMessages });
  startListening({ actionCreator: messageReceived, effect: updateThreadList });
  startListening({ actionCreator: threadChanged, effect: recoverLostMessages });
  startListening({ actionCreator: readReceiptReceived, effect: applyReadReceipt });
  startListening({ actionCreator: catchUpRequested, effect: catchUpOnThreads });
  startListening({ actionCreator: jobChanged, effect: refreshThreadsOfJob });
  startListening({
    matcher: markThreadRead.matchFulfilled,
    effect: ({ meta }, listenerApi) => applyOwnReadSequence(listenerApi, meta.arg.originalArgs),
  });
  startListening({
    matcher: openThread.matchFulfilled,
    effect: (action, listenerApi) => refetchQuery(listenerApi, listThreads),
  });
}
