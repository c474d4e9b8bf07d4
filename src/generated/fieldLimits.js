// Generated from server/openapi.yaml by `npm run generate`. Do not edit.

export const ABUSE_REPORT_INPUT_LIMITS = { note: { maxLength: 500 } };

export const ALARM_INPUT_LIMITS = { minutesBefore: { minimum: 0, maximum: 43200 } };

export const APPLICATION_INPUT_LIMITS = { message: { maxLength: 300 } };

export const CALENDAR_ITEM_LIMITS = { alarms: { maxItems: 5 } };

export const CASE_DETAILS_INPUT_LIMITS = {
  court: { maxLength: 120 },
  fileNumber: { maxLength: 60 },
  representedSide: { maxLength: 80 },
  instructions: { maxLength: 2000 },
};

export const CITY_FOLLOW_LIMITS = {
  city: { minLength: 1, maxLength: 40 },
  districts: { maxItems: 50 },
  types: { maxItems: 6 },
};

export const CITY_FOLLOWS_LIMITS = { cities: { maxItems: 81 } };

export const COMPLETION_REPORT_INPUT_LIMITS = {
  summary: { maxLength: 2000 },
  expensesKurus: { minimum: 0, maximum: 10000000 },
};

export const JOB_INPUT_LIMITS = {
  title: { minLength: 1, maxLength: 80 },
  description: { maxLength: 1000 },
  city: { minLength: 1, maxLength: 40 },
  district: { minLength: 1, maxLength: 40 },
  venueName: { minLength: 1, maxLength: 120 },
  durationMin: { minimum: 1, maximum: 1440 },
  feeKurus: { minimum: 0, maximum: 10000000 },
};

export const MESSAGE_INPUT_LIMITS = {
  clientMessageId: { minLength: 1, maxLength: 64 },
  text: { minLength: 1, maxLength: 1000 },
};

export const MESSAGE_SEND_PAYLOAD_LIMITS = {
  clientMessageId: { minLength: 1, maxLength: 64 },
  text: { minLength: 1, maxLength: 1000 },
};

export const NOTE_INPUT_LIMITS = { text: { minLength: 1, maxLength: 500 } };

export const PRESENCE_LIMITS = {
  lat: { minimum: -90, maximum: 90 },
  lng: { minimum: -180, maximum: 180 },
};

export const PRESENCE_INPUT_LIMITS = {
  lat: { minimum: -90, maximum: 90 },
  lng: { minimum: -180, maximum: 180 },
  durationHours: { minimum: 1, maximum: 8 },
};

export const PROFILE_INPUT_LIMITS = {
  fullName: { minLength: 1, maxLength: 80 },
  barCity: { minLength: 1, maxLength: 40 },
  barRegistryNo: { minLength: 1, maxLength: 20 },
  homeCity: { minLength: 1, maxLength: 40 },
  phone: { maxLength: 30 },
  officeAddress: { maxLength: 300 },
  taxOffice: { maxLength: 80 },
  taxNumber: { maxLength: 20 },
  iban: { maxLength: 50 },
};

export const PROVINCE_LIMITS = {
  name: { minLength: 1, maxLength: 40 },
  lat: { minimum: -90, maximum: 90 },
  lng: { minimum: -180, maximum: 180 },
};

export const PURCHASE_INPUT_LIMITS = { receipt: { minLength: 1, maxLength: 20000 } };

export const PUSH_TOKEN_INPUT_LIMITS = { token: { minLength: 1, maxLength: 500 } };

export const REJECT_COMPLETION_INPUT_LIMITS = { note: { minLength: 1, maxLength: 500 } };

export const REVIEW_INPUT_LIMITS = {
  stars: { minimum: 1, maximum: 5 },
  comment: { maxLength: 500 },
};

export const SIGN_IN_CODE_INPUT_LIMITS = { email: { minLength: 3, maxLength: 254 } };

export const THREAD_READ_INPUT_LIMITS = { sequence: { minimum: 0, maximum: 2147483647 } };

export const UNASSIGN_INPUT_LIMITS = { note: { maxLength: 500 } };

export const VENUE_LIMITS = {
  lat: { minimum: -90, maximum: 90 },
  lng: { minimum: -180, maximum: 180 },
  presentUsers: { maxItems: 6 },
};

export const VENUE_DETAIL_LIMITS = {
  lat: { minimum: -90, maximum: 90 },
  lng: { minimum: -180, maximum: 180 },
  presentUsers: { maxItems: 6 },
};

export const VENUE_POINT_LIMITS = {
  lat: { minimum: -90, maximum: 90 },
  lng: { minimum: -180, maximum: 180 },
};

export const VERIFY_CODE_INPUT_LIMITS = {
  email: { minLength: 3, maxLength: 254 },
  code: { minLength: 6, maxLength: 20 },
};
