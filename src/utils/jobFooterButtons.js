import { hasAttended } from "@/utils/assignments";

/** The actions that can be the main button, by priority. */
const PRIMARY_ACTIONS = [
  "apply",
  "acknowledge",
  "check-in",
  "mark-done",
  "confirm-done",
  "rate",
  "message",
];
const SECONDARY_ACTIONS = ["mark-done", "reject-completion", "withdraw", "postAgain"];
/** The server still allows these after "Not done", even if the assignee has already attended. */
const ATTENDANCE_ACTIONS = ["acknowledge", "check-in"];

/** Adds the actions that only open another screen to those that the server allows. */
function getAvailableActions({ allowedActions, assignment, role, status }) {
  const isOver = status === "completed" || status === "cancelled";
  return [
    ...allowedActions.filter(
      (name) => !hasAttended(assignment) || !ATTENDANCE_ACTIONS.includes(name),
    ),
    ...(role === "applicant" ? ["message"] : []),
    ...(role === "owner" && isOver ? ["postAgain"] : []),
  ];
}

/**
 * Chooses the footer buttons of Job Detail, from left to right.
 *
 * @returns {{ name: string, variant: "primary" | "secondary" | "destructive" }[]}
 */
export function getFooterButtons(job) {
  const availableActions = getAvailableActions(job);
  const isAvailable = (name) => availableActions.includes(name);

  if (isAvailable("edit")) {
    return [
      { name: "edit", variant: job.isExpired ? "primary" : "secondary" },
      { name: "cancel", variant: "destructive" },
    ].filter(({ name }) => isAvailable(name));
  }

  const primaryName = PRIMARY_ACTIONS.find(isAvailable);
  const secondaryName = SECONDARY_ACTIONS.find((name) => isAvailable(name) && name !== primaryName);
  return [
    { name: secondaryName, variant: "secondary" },
    { name: primaryName, variant: "primary" },
  ].filter(({ name }) => name !== undefined);
}
