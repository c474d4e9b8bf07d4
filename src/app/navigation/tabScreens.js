/** The tabs in order. `path` and `load` are as in stackScreens.js; `icon` is an Ionicons name. */
export const TAB_SCREENS = [
  { name: "Jobs", path: "jobs", icon: "briefcase", load: () => require("@/app/jobs/JobsScreen") },
  { name: "Map", path: "map/:venueId?", icon: "map", load: () => require("@/app/map/MapScreen") },
  {
    name: "Calendar",
    path: "calendar",
    icon: "calendar",
    load: () => require("@/app/calendar/CalendarScreen"),
  },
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
