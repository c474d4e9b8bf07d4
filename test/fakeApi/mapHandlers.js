import { matchesSearch } from "@/utils/turkishText";

import { buildPresence } from "../fixtures/venues";
import { createPage, throwProblem } from "./responses";

export const createInitialState = () => ({ venues: [], presences: [] });

function findVenue(state, venueId) {
  return state.venues.find((venue) => venue.id === venueId) ?? throwProblem("not_found");
}

function listPresences(state, venueId) {
  return state.presences
    .filter((presence) => presence.venueId === venueId)
    .map(({ user, expiresAt }) => ({ userId: user.id, user, expiresAt }));
}

function addPresences(state, venue, includeUsers) {
  const presentUsers = listPresences(state, venue.id).map(({ user }) => user);
  return { ...venue, presenceCount: presentUsers.length, ...(includeUsers && { presentUsers }) };
}

function findOwnPresence(state) {
  const presence = state.presences.find(({ user }) => user.id === state.me.id);
  if (!presence) return undefined;

  const { id: venueId, name: venueName, lat, lng } = findVenue(state, presence.venueId);
  return { userId: state.me.id, venueId, venueName, lat, lng, expiresAt: presence.expiresAt };
}

function removeOwnPresence({ state }) {
  state.presences = state.presences.filter(({ user }) => user.id !== state.me.id);
}

export const handlers = {
  "GET /venues": ({ state, query: { kind, q = "", includeUsers } }) =>
    createPage(
      state.venues
        .filter((venue) => (!kind || venue.kind === kind) && matchesSearch(venue.name, q))
        .map((venue) => addPresences(state, venue, includeUsers)),
    ),

  "GET /venues/{id}": ({ state, params }) => addPresences(state, findVenue(state, params.id)),

  "GET /venues/{id}/presence": ({ state, params, query }) =>
    createPage(listPresences(state, findVenue(state, params.id).id), query),

  "GET /presence": ({ state }) => ({ presence: findOwnPresence(state) }),

  "POST /presence": ({ state, body }) => {
    removeOwnPresence({ state });
    state.presences.push(buildPresence(findVenue(state, body.venueId), { user: state.me }));
    return findOwnPresence(state);
  },

  "DELETE /presence": removeOwnPresence,
};
