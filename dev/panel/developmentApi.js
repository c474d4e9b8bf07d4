import { api } from "@/store/api";

/** The routes of server/dev/. */
const developmentApi = api.injectEndpoints({
  endpoints: (build) => ({
    listDemoUsers: build.query({
      query: () => ({ url: "/dev/users" }),
      providesTags: ["Transient"],
    }),
    getLastSignInCode: build.query({
      query: () => ({ url: "/dev/sign-in-code" }),
      providesTags: ["Transient"],
    }),
    createDemoSession: build.mutation({
      query: (email) => ({ method: "POST", url: "/dev/sessions", data: { email } }),
    }),
  }),
});

export const { useListDemoUsersQuery, useGetLastSignInCodeQuery, useCreateDemoSessionMutation } =
  developmentApi;
