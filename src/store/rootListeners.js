import { addAlarmListeners } from "@/store/alarmListeners";
import { addCacheListeners } from "@/store/cacheListeners";
import { addConnectivityListeners } from "@/store/connectivityListeners";
import { addJobListeners } from "@/store/jobListeners";
import { addLifecycleListeners } from "@/store/lifecycleListeners";
import { addMembershipListeners } from "@/store/membershipListeners";
import { addMessageListeners } from "@/store/messageListeners";
import { addNotificationListeners } from "@/store/notificationListeners";
import { addOfflineJobListeners } from "@/store/offlineJobListeners";
import { addOutboxListeners } from "@/store/outboxListeners";
import { addPageTruncationListeners } from "@/store/pageTruncationListeners";
import { addPrivateDataListeners } from "@/store/privateDataListeners";
import { addPushListeners } from "@/store/pushListeners";
import { addPushTokenListeners } from "@/store/pushTokenListeners";
import { addRealtimeListeners } from "@/store/realtimeListeners";
import { addSessionListeners } from "@/store/sessionListeners";
import { addSettingsListeners } from "@/store/settingsListeners";
import { addUpcomingJobsListeners } from "@/store/upcomingJobsListeners";
import { addUploadListeners } from "@/store/uploadListeners";

/** Registers the side effects of every area. Listeners of one action run in this order. */
export function addRootListeners(startListening) {
  addSettingsListeners(startListening);
  addSessionListeners(startListening);
  addConnectivityListeners(startListening);
  addLifecycleListeners(startListening);
  addPageTruncationListeners(startListening);
  addCacheListeners(startListening);
  addMembershipListeners(startListening);
  addRealtimeListeners(startListening);
  addMessageListeners(startListening);
  addOutboxListeners(startListening);
  addJobListeners(startListening);
  addNotificationListeners(startListening);
  addPushListeners(startListening);
  addPushTokenListeners(startListening);
  addUpcomingJobsListeners(startListening);
  addAlarmListeners(startListening);
  addOfflineJobListeners(startListening);
  addUploadListeners(startListening);
  addPrivateDataListeners(startListening);
}
