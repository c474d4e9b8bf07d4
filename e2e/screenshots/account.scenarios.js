import { foregroundApp } from "../support/device.js";
import { createAssignedJob, createCompletedJob } from "../support/jobs.js";
import { defineScenario } from "../support/scenarios.js";
import { requestSignInCode } from "../support/signIn.js";
import { buildLongText } from "../support/text.js";

const LONG_NAME = "Ayşe Gülsüm Şehnaz Karaosmanoğlu Büyükçekmeceli";
const LONGEST_NAME = `${LONG_NAME} Abdurrahmanoğulları Kahramanoğlu`;

const pressFirstButton = (page, name) => page.getByRole("button", { name }).first().click();
const getHeading = (page, name) => page.getByRole("heading", { name }).first();

/** Returns a state that presses the buttons `buttonNames` and waits for `headingName`. */
function createNavigationStep(buttonNames, headingName) {
  return async (page) => {
    for (const name of buttonNames) await pressFirstButton(page, name);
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
      await pressFirstButton(page, "Send code");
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
  },
});

defineScenario("profile-setup", {
  setUp: async ({ createUser, server }) => ({
    user: await createUser({ hasProfile: false }),
    server,
  }),
  requestPath: /^\/provinces$/,
  getContent: (page) => page.getByLabel("Full name"),
  states: {
    "missing-fields": async (page) => {
      await page.getByLabel("Bar association").selectOption({ label: "İstanbul" });
      await pressFirstButton(page, "Save and continue");
      await page.getByText("Check the marked fields.").waitFor();
    },
    "new-profile": async (page) => {
      await page.getByLabel("Full name").fill("İpek Ünal");
      await page.getByLabel("Bar registry number").fill("88012");
      await pressFirstButton(page, "Save and continue");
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

// The launch waits for the profile, because the device has a token and no stored profile.
defineScenario("profile-long-text", {
  async setUp({ createUser }) {
    const user = await createUser({
      email: "ayse.gulsum.sehnaz.karaosmanoglu.buyukcekmeceli@hukuk-burosu.example.com",
      fullName: LONGEST_NAME,
      barCity: "Kahramanmaraş",
      barRegistryNo: "12345678901234567890",
    });
    return { user, path: "profile" };
  },
  requestPath: /^\/me$/,
  hasOfflineState: false,
  getContent: (page) => page.getByText("No reviews yet"),
});

defineScenario("profile", {
  async setUp({ createUser }) {
    const user = await createUser({ phone: "0532 000 00 01" });
    const [author, deletedUser] = [await createUser(), await createUser()];
    await addReview({ author, target: user, stars: 3, comment: buildLongText(500) });
    await addReview({
      author: deletedUser,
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
    await deletedUser.delete("/me");
    return { user, path: "profile" };
  },
  requestPath: /^\/users\/.+\/reviews$/,
  getContent: (page) => page.getByText("Former member"),
  states: {
    account: (page) =>
      page.getByRole("button", { name: "Delete account" }).scrollIntoViewIfNeeded(),
    "sign-out": createNavigationStep(["Sign out"], "Sign out?"),
    deletion: createNavigationStep(["Cancel", "Delete account"], "Delete account"),
    "deletion-confirm": createNavigationStep(
      ["Delete my account"],
      "Delete your account for good?",
    ),
    reviews: createNavigationStep(["Cancel", "Back", "See all"], "Reviews"),
    edit: createNavigationStep(["Back", "Edit profile"], "Edit profile"),
    "edit-office": (page) => page.getByLabel("IBAN").scrollIntoViewIfNeeded(),
    settings: createNavigationStep(["Close", "Settings"], "Settings"),
    language: createNavigationStep(["Language"], "Language"),
    privacy: createNavigationStep(["Close", "Privacy notice"], "Privacy notice"),
    terms: createNavigationStep(["Back", "Terms of use"], "Terms of use"),
  },
});

defineScenario("user-profile", {
  async setUp({ createUser, server }) {
    const user = await createUser();
    const otherUser = await createUser({ fullName: LONG_NAME, barCity: "Kahramanmaraş" });
    await addReview({
      author: await createUser(),
      target: otherUser,
      stars: 5,
      comment: "Punctual and thorough.",
    });
    await createAssignedJob({ owner: user, assignee: otherUser });
    await server.dependencies.pool.query("UPDATE users SET verified_at = now() WHERE id = $1", [
      otherUser.id,
    ]);
    return { user, path: `users/${otherUser.id}` };
  },
  requestPath: /^\/users\/[^/]+$/,
  getContent: (page) => page.getByText("Punctual and thorough."),
  states: {
    menu: async (page) => {
      await pressFirstButton(page, "More");
      await page.getByRole("dialog").waitFor();
    },
    report: createNavigationStep(["Report member"], "Report member"),
    block: async (page) => {
      for (const name of ["Close", "More", "Block member"]) await pressFirstButton(page, name);
      await page.getByText("You have a job in progress together.").waitFor();
    },
    blocked: async (page) => {
      await pressFirstButton(page, "Block");
      await page.getByText("You have blocked this member").waitFor();
    },
  },
});

defineScenario("blocked-users", {
  async setUp({ createUser }) {
    const user = await createUser();
    const blockedUsers = [await createUser(), await createUser({ fullName: LONG_NAME })];
    for (const { id } of blockedUsers) await user.put(`/me/blocks/${id}`);
    return { user, path: "settings" };
  },
  navigate: (page) => pressFirstButton(page, "Blocked members"),
  requestPath: /^\/me\/blocks$/,
  getContent: (page) => page.getByText(LONG_NAME),
  states: {
    empty: createNavigationStep(
      [`Unblock Av. ${LONG_NAME}`, "Unblock Av. Deniz Şahin"],
      "Nobody is blocked",
    ),
  },
});
