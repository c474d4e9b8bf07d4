import auth from "./auth.json";
import calendar from "./calendar.json";
import common from "./common.json";
import errors from "./errors.json";
import handover from "./handover.json";
import jobs from "./jobs.json";
import legal from "./legal.json";
import map from "./map.json";
import memberships from "./memberships.json";
import messages from "./messages.json";
import navigation from "./navigation.json";
import notifications from "./notifications.json";
import profile from "./profile.json";
import safety from "./safety.json";

export const englishTranslation = {
  auth,
  calendar,
  common,
  errors,
  handover,
  jobs,
  legal,
  map,
  memberships,
  messages,
  navigation,
  notifications,
  profile,
  safety,
};
