import { createHmac, timingSafeEqual } from "node:crypto";
import { addMinutes } from "date-fns/addMinutes";
import { secondsInDay, secondsInHour } from "date-fns/constants";
import { createRateLimit } from "../../db/rateLimits.js";
import { runInTransaction } from "../../db/transaction.js";
import { ApiError } from "../../http/apiError.js";
import { getOwnProfile, upsertUser } from "../users/userQueries.js";
import { insertSession } from "./sessionQueries.js";
import {
  deleteSignInCode,
  lockSignInCode,
  recordFailedAttempt,
  upsertSignInCode,
} from "./signInCodeQueries.js";
import { buildSignInMail } from "./signInMail.js";
import { CODE_LIFETIME_MINUTES, generateCode } from "./signInRules.js";

const MAX_CODES_PER_HOUR = 5;
const MAX_FAILED_ATTEMPTS_PER_DAY = 15;

/** Keyed, because a plain hash of a code, an e-mail address or an IP address can be guessed. */
function computeHmac({ authSecret }, text) {
  return createHmac("sha256", authSecret).update(text).digest();
}

function consumeIpLimit({ pool, config }, ipAddress) {
  return createRateLimit(pool, {
    key: `signInIp:${computeHmac(config, String(ipAddress)).toString("hex")}`,
    maxCount: config.limitSignInRequestsPerIp,
    windowSeconds: secondsInHour,
  }).consume();
}

/**
 * Mails a new code to `email`. It never reads `users`, so neither its result nor its duration
 * reveals whether the address is registered.
 *
 * @throws {ApiError} `rate_limited` or `mail_unavailable`.
 */
export async function requestSignInCode(dependencies, { email, language, ipAddress }) {
  const { pool, clock, config, mailer } = dependencies;
  const emailHash = computeHmac(config, email);
  const codeLimit = createRateLimit(pool, {
    key: `signInCode:${emailHash.toString("hex")}`,
    maxCount: MAX_CODES_PER_HOUR,
    windowSeconds: secondsInHour,
  });
  await consumeIpLimit(dependencies, ipAddress);
  await codeLimit.consume();

  const code = generateCode();
  await upsertSignInCode(pool, {
    emailHash,
    codeHash: computeHmac(config, `${email} ${code}`),
    expiresAt: addMinutes(clock.now(), CODE_LIFETIME_MINUTES),
  });

  try {
    await mailer.sendMail({ to: email, ...buildSignInMail({ code, language }) });
  } catch (cause) {
    // Retrying during an SMTP outage must not lock the address out for an hour.
    await codeLimit.refund();
    throw new ApiError("mail_unavailable", {}, { cause });
  }
}

/** Deletes the code of `email` and returns true if it is `code`; otherwise counts the failure. */
async function redeemCode(client, { config, email, code, now }) {
  const emailHash = computeHmac(config, email);
  const failureLimit = createRateLimit(client, {
    key: `signInFailure:${emailHash.toString("hex")}`,
    maxCount: MAX_FAILED_ATTEMPTS_PER_DAY,
    windowSeconds: secondsInDay,
  });

  const storedCode = await lockSignInCode(client, { emailHash, now });
  await failureLimit.assertAvailable();
  if (!storedCode?.isUsable) return false;

  if (timingSafeEqual(storedCode.codeHash, computeHmac(config, `${email} ${code}`))) {
    await deleteSignInCode(client, emailHash);
    return true;
  }
  await recordFailedAttempt(client, emailHash);
  await failureLimit.consume();
  return false;
}

/**
 * Exchanges `code` for `{ token, user }`, registering `email` if it is new.
 *
 * @throws {ApiError} `invalid_code` or `rate_limited`.
 */
export async function verifySignInCode(dependencies, { email, code, language, ipAddress }) {
  const { pool, clock, config } = dependencies;
  const now = clock.now();
  await consumeIpLimit(dependencies, ipAddress);

  const session = await runInTransaction(pool, async (client) => {
    // Returning instead of throwing commits the count of failed attempts.
    if (!(await redeemCode(client, { config, email, code, now }))) return undefined;

    const user = await upsertUser(client, { email, language, now });
    const { token } = await insertSession(client, { userId: user.id, now });
    return { token, user: await getOwnProfile(client, user.id) };
  });
  if (!session) throw new ApiError("invalid_code");
  return session;
}
