import { foregroundApp, openDeepLink } from "../support/device.js";
import { createAssignedJob, createCompletedJob } from "../support/jobs.js";
import { defineScenario } from "../support/scenarios.js";
import { requestSignInCode } from "../support/signIn.js";
import { buildLongText } from "../support/text.js";

const LONG_NAME = "Ayşe Gülsüm Şehnaz Karaosmanoğlu Büyükçekmeceli";

const pressButton = (page, name) => page.getByRole("button", { name }).first().click();
const getHeading = (page, name) => page.getByRole("heading", { name }).first();

/** Returns a state that presses the buttons `buttonNames` and waits for `headingName`. */
function openHeading(buttonNames, headingName) {
  return async (page) => {
    for (const name of buttonNames) await pressButton(page, name);
    await getHeading(page, headingName).waitFor();
  };
}

async function addReview({ author, target, ...review }) {
  const job = await createCompletedJob({ owner: author, assignee: target });
  await author.post(`/jobs/${job.id}/rate`, review);
}

defineScenario("sign-in", {
  setUp: ({ server }) => ({ server }),
  getContent: (page) => page.getByRole("button", { name: "Send code" }),
  hasOfflineState: true,
  states: {
    "invalid-email": async (page) => {
      await pressButton(page, "Send code");
      await page.getByRole("alert").waitFor();
    },
    code: async (page) => {
      const codeInput = await requestSignInCode(page, "ipek.unal@example.com");
      await codeInput.fill("012");
    },
    "wrong-code": async (page, { server }) => {
      const { code } = await server.get("/dev/sign-in-code");
      await page.getByLabel("Sign-in code").fill(code === "000000" ? "000001" : "000000");
      await page.getByRole("alert").waitFor();
    },
    "profile-setup": async (page, { server }) => {
      const { code } = await server.get("/dev/sign-in-code");
      await page.getByLabel("Sign-in code").fill(code);
      await page.getByLabel("Full name").waitFor();
    },
    "profile-setup-errors": async (page) => {
      await page.getByLabel("Bar association").selectOption({ label: "İstanbul" });
      await pressButton(page, "Save and continue");
      await page.getByText("Check the marked fields.").waitFor();
    },
    "new-profile": async (page) => {
      await page.getByLabel("Full name").fill("İpek Ünal");
      await page.getByLabel("Bar registry number").fill("88012");
      await pressButton(page, "Save and continue");
      await page.getByRole("tab", { name: "Profile" }).click();
      await page.getByText("No reviews yet").waitFor();
    },
    suspended: async (page, { server }) => {
      await server.dependencies.pool.query("UPDATE users SET suspended_at = now()");
      await foregroundApp(page);
      await getHeading(page, "Your account is suspended").waitFor();
    },
  },
});

defineScenario("profile", {
  async setUp({ createUser }) {
    const user = await createUser({ phone: "0532 000 00 01" });
    const [author, formerMember] = [await createUser(), await createUser()];
    await addReview({ author, target: user, stars: 3, comment: buildLongText(500) });
    await addReview({
      author: formerMember,
      target: user,
      stars: 4,
      comment: "The documents arrived in good time.",
    });
    await addReview({
      author,
      target: user,
      stars: 5,
      comment: "Well prepared, and sent the record within the hour.",
    });
    await formerMember.delete("/me");
    return { user, path: "profile" };
  },
  requestPath: /^\/users\/.+\/reviews$/,
  getContent: (page) => page.getByText("Former member"),
  states: {
    account: (page) =>
      page.getByRole("button", { name: "Delete account" }).scrollIntoViewIfNeeded(),
    "sign-out": openHeading(["Sign out"], "Sign out?"),
    deletion: openHeading(["Cancel", "Delete account"], "Delete account"),
    reviews: openHeading(["Back", "See all"], "Reviews"),
    edit: openHeading(["Back", "Edit profile"], "Edit profile"),
    "edit-office": (page) => page.getByLabel("IBAN").scrollIntoViewIfNeeded(),
    settings: openHeading(["Close", "Settings"], "Settings"),
    language: openHeading(["Language"], "Language"),
    "blocked-empty": openHeading(["Close", "Blocked members"], "Nobody is blocked"),
    privacy: openHeading(["Back", "Privacy notice"], "Privacy notice"),
  },
});

defineScenario("user-profile", {
  async setUp({ createUser, server }) {
    const user = await createUser();
    const colleague = await createUser({ fullName: LONG_NAME, barCity: "Kahramanmaraş" });
    await addReview({
      author: await createUser(),
      target: colleague,
      stars: 5,
      comment: "Punctual and thorough.",
    });
    await createAssignedJob({ owner: user, assignee: colleague });
    await server.dependencies.pool.query("UPDATE users SET verified_at = now() WHERE id = $1", [
      colleague.id,
    ]);
    return { user, path: `users/${colleague.id}` };
  },
  requestPath: /^\/users\/[^/]+$/,
  getContent: (page) => page.getByText("Punctual and thorough."),
  states: {
    menu: async (page) => {
      await pressButton(page, "More");
      await page.getByRole("dialog").waitFor();
    },
    report: openHeading(["Report member"], "Report member"),
    block: async (page) => {
      for (const name of ["Close", "More", "Block member"]) await pressButton(page, name);
      await page.getByText("You have a job in progress together.").waitFor();
    },
    blocked: async (page) => {
      await pressButton(page, "Block");
      await page.getByText("You have blocked this member").waitFor();
    },
    "blocked-list": async (page) => {
      await openDeepLink(page, "settings");
      await pressButton(page, "Blocked members");
      await page.getByRole("button", { name: "Unblock" }).waitFor();
    },
  },
});
