/** @typedef {import("@/generated/api").components["schemas"]["UserSummary"]} UserSummary */

/** @param {UserSummary | null | undefined} user */
export function isDeletedUser(user) {
  return !user || Boolean(user.deleted);
}

export function createUserFormatters({ t }) {
  /** @param {UserSummary | null} user */
  function formatUserName(user) {
    return isDeletedUser(user)
      ? t("common.formerMember")
      : t("common.lawyerName", { name: user.fullName });
  }

  /** Returns an empty string for a deleted user, whose `barCity` is null. */
  function formatBarName({ barCity, isSecondBar }) {
    if (!barCity) return "";
    return t(isSecondBar ? "common.secondBarName" : "common.barName", { city: barCity });
  }

  return { formatUserName, formatBarName };
}
