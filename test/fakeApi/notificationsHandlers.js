import { createPage } from "./responses";

export const createInitialState = () => ({ notifications: [] });

export const handlers = {
  "GET /me/notifications": ({ state, query }) => createPage(state.notifications, query),
  "POST /me/notifications/read": ({ state, body: { jobId } }) => {
    for (const notification of state.notifications) {
      if (!jobId || notification.jobId === jobId) notification.readAt ??= notification.createdAt;
    }
  },
  "GET /me/unread-counts": ({ state }) => ({
    messages: state.threads.reduce((sum, thread) => sum + thread.unreadCount, 0),
    notifications: state.notifications.filter(({ readAt }) => !readAt).length,
  }),
  "PUT /me/push-token": () => {},
};
