import { createId } from "../fixtures/ids";
import { PROVINCES } from "../fixtures/provinces";
import { buildMe } from "../fixtures/users";
import { createPage, throwProblem } from "./responses";

export const SIGN_IN_CODE = "012345";

/** `users` holds the profiles of the other members, and `reviews` every received review. */
export const createInitialState = () => ({
  me: buildMe(),
  users: [],
  reviews: [],
  provinces: PROVINCES,
});

const respondWithNoContent = () => undefined;

function findUser(state, userId) {
  return state.users.find(({ id }) => id === userId) ?? throwProblem("not_found");
}

export const handlers = {
  "GET /health": () => ({ status: "ok" }),

  "POST /auth/code": respondWithNoContent,
  "POST /auth/verify": ({ state, body }) =>
    body.code === SIGN_IN_CODE
      ? { token: createId(), user: state.me }
      : throwProblem("invalid_code"),
  "DELETE /auth/session": respondWithNoContent,
  "DELETE /auth/other-sessions": respondWithNoContent,

  "GET /me": ({ state }) => state.me,
  "PUT /me": ({ state, body }) => {
    state.me = { ...state.me, ...body, hasProfile: true };
    return state.me;
  },
  "DELETE /me": respondWithNoContent,
  "GET /me/export": ({ state }) => ({ profile: state.me }),
  "GET /provinces": ({ state }) => ({ items: state.provinces, nextCursor: null }),

  "GET /users/{id}": ({ state, params }) => ({
    isBlocked: false,
    activeAssignmentCount: 0,
    ...findUser(state, params.id),
  }),
  "GET /users/{id}/reviews": ({ state, params, query }) =>
    createPage(
      state.reviews.filter(({ targetId }) => targetId === params.id),
      query,
    ),

  "GET /me/blocks": ({ state, query }) =>
    createPage(
      state.users.filter(({ isBlocked }) => isBlocked),
      query,
    ),
  "PUT /me/blocks/{id}": ({ state, params }) => {
    findUser(state, params.id).isBlocked = true;
  },
  "DELETE /me/blocks/{id}": ({ state, params }) => {
    findUser(state, params.id).isBlocked = false;
  },
  "POST /abuse-reports": respondWithNoContent,
};
