import { createAction } from "@reduxjs/toolkit";

/** The socket has connected or reconnected. Events emitted before this moment were missed. */
export const catchUpRequested = createAction("realtime/catchUpRequested");

/** The server has stored a Message. It can be reported twice, and out of order. */
export const messageReceived = createAction("realtime/messageReceived");

/** `{ threadId, lastSequence }`: follows each message, in case `messageReceived` was lost. */
export const threadChanged = createAction("realtime/threadChanged");

/** `{ threadId, userId, sequence }`: `userId` has read the thread up to `sequence`. */
export const readReceiptReceived = createAction("realtime/readReceiptReceived");

/** `{ jobId }` */
export const jobChanged = createAction("realtime/jobChanged");

/** `{ type, jobId }` */
export const notificationReceived = createAction("realtime/notificationReceived");

/** `{ jobId? }`: the user has read the notifications of `jobId`, or all of them. */
export const notificationsRead = createAction("realtime/notificationsRead");

/** The `data` of a push that arrived in the foreground. */
export const pushReceived = createAction("realtime/pushReceived");
