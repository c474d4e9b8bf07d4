import { api } from "@/store/api";

export const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestSignInCode: build.mutation({
      query: (email) => ({ method: "POST", url: "/auth/code", data: { email } }),
    }),
    verifySignInCode: build.mutation({
      query: (data) => ({ method: "POST", url: "/auth/verify", data }),
    }),
    deleteSession: build.mutation({
      query: () => ({ method: "DELETE", url: "/auth/session" }),
    }),
    deleteOtherSessions: build.mutation({
      query: () => ({ method: "DELETE", url: "/auth/other-sessions" }),
    }),
  }),
});

export const { useRequestSignInCodeMutation, useDeleteOtherSessionsMutation } = authApi;
