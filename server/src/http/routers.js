import { createAccountRouter } from "../modules/account/accountRoutes.js";
import { createAuthRouter } from "../modules/auth/authRoutes.js";
import { createCalendarRouter } from "../modules/calendar/calendarRoutes.js";
import { createCityAlertRouter } from "../modules/cityAlerts/cityAlertRoutes.js";
import { createAttachmentRouter } from "../modules/handover/attachmentRoutes.js";
import { createCaseDetailsRouter } from "../modules/handover/caseDetailsRoutes.js";
import { createCertificateRouter } from "../modules/handover/certificateRoutes.js";
import { createFeeRouter } from "../modules/handover/feeRoutes.js";
import { createJobActionRouter } from "../modules/jobs/jobActionRoutes.js";
import { createJobRouter } from "../modules/jobs/jobRoutes.js";
import { createMembershipRouter } from "../modules/memberships/membershipRoutes.js";
import { createMessageRouter } from "../modules/messages/messageRoutes.js";
import { createNotificationRouter } from "../modules/notifications/notificationRoutes.js";
import { createPresenceRouter } from "../modules/presence/presenceRoutes.js";
import { createProvinceRouter } from "../modules/provinces/provinceRoutes.js";
import { createPushTokenRouter } from "../modules/push/pushRoutes.js";
import { createReviewRouter } from "../modules/reviews/reviewRoutes.js";
import { createSafetyRouter } from "../modules/safety/safetyRoutes.js";
import { createUserRouter } from "../modules/users/userRoutes.js";
import { createVenueRouter } from "../modules/venues/venueRoutes.js";
import { createHealthRouter } from "./healthRoutes.js";

/** Express tries the routers in order, so the busiest come first. */
export const ROUTER_FACTORIES = [
  createJobRouter,
  createMessageRouter,
  createNotificationRouter,
  createJobActionRouter,
  createCalendarRouter,
  createVenueRouter,
  createPresenceRouter,
  createUserRouter,
  createPushTokenRouter,
  createMembershipRouter,
  createCityAlertRouter,
  createReviewRouter,
  createCaseDetailsRouter,
  createCertificateRouter,
  createAttachmentRouter,
  createFeeRouter,
  createSafetyRouter,
  createAccountRouter,
  createAuthRouter,
  createProvinceRouter,
  createHealthRouter,
];
