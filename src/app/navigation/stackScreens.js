// `load` evaluates a screen's module when the screen first opens, which keeps the launch short.
// `path` makes a screen the target of the deep link `yerime://<path>`.

// A card, not a native modal: on iOS a modal would cover the app's sheets and toasts.
const FORM_OPTIONS = { animation: "slide_from_bottom" };

const LEGAL_DOCUMENT = {
  name: "LegalDocument",
  load: () => require("@/app/legal/LegalDocumentScreen"),
};
const ACCOUNT_DELETION = {
  name: "AccountDeletion",
  load: () => require("@/app/safety/AccountDeletionScreen"),
};

const ACTIVE_SESSION_SCREENS = [
  { name: "Tabs", load: () => require("@/app/navigation/TabNavigator") },

  { name: "Rate", options: FORM_OPTIONS, load: () => require("@/app/jobs/RateScreen") },
  { name: "JobDetail", path: "jobs/:jobId", load: () => require("@/app/jobs/JobDetailScreen") },
  { name: "JobForm", options: FORM_OPTIONS, load: () => require("@/app/jobs/JobFormScreen") },

  {
    name: "NotificationList",
    path: "notifications",
    load: () => require("@/app/notifications/NotificationListScreen"),
  },

  {
    name: "Paywall",
    options: FORM_OPTIONS,
    load: () => require("@/app/memberships/PaywallScreen"),
  },
  {
    name: "Memberships",
    path: "memberships",
    load: () => require("@/app/memberships/MembershipsScreen"),
  },
  {
    name: "FollowedCities",
    path: "followed-cities",
    load: () => require("@/app/memberships/FollowedCitiesScreen"),
  },
  { name: "CityFeed", path: "city-feed", load: () => require("@/app/memberships/CityFeedScreen") },

  { name: "CaseDetails", load: () => require("@/app/handover/CaseDetailsScreen") },
  { name: "Attachments", load: () => require("@/app/handover/AttachmentsScreen") },
  { name: "Certificate", load: () => require("@/app/handover/CertificateScreen") },
  { name: "CertificateForm", load: () => require("@/app/handover/CertificateFormScreen") },
  { name: "CompletionReport", load: () => require("@/app/handover/CompletionReportScreen") },
  { name: "JobHistory", load: () => require("@/app/handover/JobHistoryScreen") },
  { name: "Fees", path: "fees", load: () => require("@/app/handover/FeesScreen") },

  { name: "Thread", path: "threads/:threadId", load: () => require("@/app/messages/ThreadScreen") },

  {
    name: "CalendarItem",
    path: "calendar/:jobId",
    load: () => require("@/app/calendar/CalendarItemScreen"),
  },

  { name: "VenuePicker", load: () => require("@/app/map/VenuePickerScreen") },
  { name: "JobLocation", load: () => require("@/app/map/JobLocationScreen") },

  {
    name: "ProfileEdit",
    options: FORM_OPTIONS,
    load: () => require("@/app/profile/ProfileEditScreen"),
  },
  {
    name: "UserProfile",
    path: "users/:userId",
    load: () => require("@/app/profile/UserProfileScreen"),
  },
  { name: "ReviewList", load: () => require("@/app/profile/ReviewListScreen") },
  { name: "Settings", path: "settings", load: () => require("@/app/settings/SettingsScreen") },
  { name: "BlockedUsers", load: () => require("@/app/safety/BlockedUsersScreen") },
  ACCOUNT_DELETION,
  LEGAL_DOCUMENT,
];

/** The routes of the root stack. The first of each list is the initial route. */
export const STACK_SCREENS_BY_SESSION_STATUS = {
  signedOut: [
    { name: "SignIn", load: () => require("@/app/auth/SignInScreen") },
    { name: "SignInCode", load: () => require("@/app/auth/SignInCodeScreen") },
    LEGAL_DOCUMENT,
  ],
  loadingProfile: [
    { name: "ProfileLoading", load: () => require("@/app/auth/ProfileLoadingScreen") },
  ],
  needsProfile: [{ name: "ProfileSetup", load: () => require("@/app/profile/ProfileSetupScreen") }],
  suspended: [
    { name: "Suspended", load: () => require("@/app/safety/SuspendedScreen") },
    ACCOUNT_DELETION,
    LEGAL_DOCUMENT,
  ],
  active: ACTIVE_SESSION_SCREENS,
};
