import { getFooterButtons } from "@/utils/jobFooterButtons";

test.each([
  ["other", "open", ["apply"], ["apply"]],
  ["other", "assigned", [], []],
  ["applicant", "open", ["withdraw"], ["withdraw", "message"]],
  ["owner", "open", ["edit", "assign", "cancel"], ["edit", "cancel"]],
  ["owner", "assigned", ["cancel", "unassign"], []],
  [
    "owner",
    "done_claimed",
    ["reject-completion", "confirm-done"],
    ["reject-completion", "confirm-done"],
  ],
  ["owner", "done_claimed", ["confirm-done"], ["confirm-done"]],
  ["owner", "completed", ["rate"], ["postAgain", "rate"]],
  ["owner", "cancelled", [], ["postAgain"]],
  ["assignee", "assigned", ["acknowledge", "check-in", "mark-done"], ["mark-done", "acknowledge"]],
  ["assignee", "assigned", ["check-in", "mark-done"], ["mark-done", "check-in"]],
  ["assignee", "assigned", ["unassign", "mark-done"], ["mark-done"]],
  ["assignee", "done_claimed", [], []],
  ["assignee", "completed", ["rate"], ["rate"]],
])(
  "role %s in status %s with the actions %j gets the buttons %j",
  (role, status, allowedActions, expectedNames) => {
    const buttons = getFooterButtons({ role, status, allowedActions });

    expect(buttons.map(({ name }) => name)).toEqual(expectedNames);
  },
);

test("makes editing the primary action of an expired job", () => {
  const job = {
    role: "owner",
    status: "open",
    isExpired: true,
    allowedActions: ["edit", "cancel"],
  };

  expect(getFooterButtons(job)).toContainEqual({ name: "edit", variant: "primary" });
});

test("offers only Mark done to an assignee whose claim was rejected", () => {
  const job = {
    role: "assignee",
    status: "assigned",
    assignment: { report: { summary: "Adjourned." } },
    allowedActions: ["acknowledge", "check-in", "mark-done"],
  };

  expect(getFooterButtons(job)).toEqual([{ name: "mark-done", variant: "primary" }]);
});

test("asks for the acknowledgement when a claim made before the start was rejected", () => {
  const job = {
    role: "assignee",
    status: "assigned",
    assignment: { report: { isEarly: true } },
    allowedActions: ["acknowledge", "mark-done"],
  };

  expect(getFooterButtons(job)).toContainEqual({ name: "acknowledge", variant: "primary" });
});
