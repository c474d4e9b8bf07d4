/** The tabs in order. `path` and `load` are as in stackScreens.js; `icon` is an Ionicons name. */
export const TAB_SCREENS = [
  { name: "Jobs", path: "jobs", icon: "briefcase", load: () => require("@/app/jobs/JobsScreen") },
  {
    name: "Messages",
    path: "messages",
    icon: "chatbubbles",
    load: () => require("@/app/messages/ThreadListScreen"),
  },
  {
    name: "Profile",
    path: "profile",
    icon: "person",
    load: () => require("@/app/profile/ProfileScreen"),
  },
];
