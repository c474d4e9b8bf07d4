export const JOB_TYPE_APPEARANCE = {
  hearing: { icon: "gavel", tone: "accent" },
  police_statement: { icon: "shield", tone: "warning" },
  file_review: { icon: "folder-open", tone: "info" },
  filing: { icon: "document-text", tone: "info" },
  enforcement_office: { icon: "business", tone: "success" },
  other: { icon: "briefcase", tone: "neutral" },
};

/** Tones of job statuses, of the derived `expired` status and of application statuses. */
export const STATUS_TONES = {
  open: "success",
  assigned: "info",
  done_claimed: "warning",
  completed: "success",
  cancelled: "neutral",
  expired: "neutral",
  pending: "warning",
  accepted: "info",
  rejected: "neutral",
  withdrawn: "neutral",
};
