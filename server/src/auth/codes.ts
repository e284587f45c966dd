import { randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { addMinutes, isPast } from 'date-fns';
import type { Queryable } from '../db/client.js';
import type { AppDependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import { consumeIpRateLimit, consumeRateLimit, type RateLimitRule } from '../http/rateLimit.js';
import { renderCodeEmail } from './codeEmail.js';
import {
  checkWithLockout,
  requireNoLockout,
  upsertChallenge,
  type ChallengeKey,
} from './lockout.js';
import type { Language } from './schemas.js';

const CODE_DIGIT_COUNT = 6;
const CODE_LIFETIME_MINUTES = 10;

/** High, because a mobile carrier puts many users behind one address. */
const IP_RATE_LIMIT = { name: 'codes_per_ip', maxRequests: 50, windowSeconds: 900 };

const EMAIL_RATE_LIMIT_BY_PURPOSE: Record<ChallengeKey['purpose'], RateLimitRule> = {
  sign_in: { name: 'sign_in_codes_per_email', maxRequests: 5, windowSeconds: 900 },
  password_change: { name: 'password_codes_per_email', maxRequests: 5, windowSeconds: 900 },
};

interface CodeRequest extends ChallengeKey {
  language: Language;
  ipAddress: string;
}

/** Emails a new code, which replaces the previous one. It never reads whether an account exists. */
export async function requestCode(
  { db, mailer, logger }: Pick<AppDependencies, 'db' | 'mailer' | 'logger'>,
  { language, ipAddress, ...key }: CodeRequest,
): Promise<void> {
  await consumeIpRateLimit(db, IP_RATE_LIMIT, ipAddress);
  requireNoLockout(await upsertChallenge(db, key));
  await consumeRateLimit(db, EMAIL_RATE_LIMIT_BY_PURPOSE[key.purpose], key.email);

  const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
  const codeHash = await hash(code);
  const content = renderCodeEmail({
    code,
    language,
    purpose: key.purpose,
    lifetimeMinutes: CODE_LIFETIME_MINUTES,
  });
  try {
    await mailer.sendEmail({ to: key.email, ...content });
  } catch (error) {
    // An SMTP server's reply can quote the recipient.
    logger.error(`SMTP delivery failed: ${String(error).replaceAll(key.email, '[recipient]')}`);
    throw new ApiError('email_unavailable', 'The SMTP server did not accept the email');
  }

  // Stored after the delivery, so that a failed resend leaves the previous code valid.
  const codeExpiresAt = addMinutes(new Date(), CODE_LIFETIME_MINUTES);
  await upsertChallenge(db, key, { codeHash, codeExpiresAt });
}

/** Consumes `code`, or throws `invalid_code` or `account_locked`. */
export function verifyCode(db: Queryable, key: ChallengeKey, code: string): Promise<void> {
  return checkWithLockout(db, key, async (tx, { codeHash, codeExpiresAt }) => {
    if (!codeHash || !codeExpiresAt || isPast(codeExpiresAt)) {
      return new ApiError('invalid_code', 'The code is expired or used', { reason: 'expired' });
    }
    if (!(await verify(codeHash, code))) {
      return new ApiError('invalid_code', 'The code does not match', { reason: 'mismatch' });
    }
    await upsertChallenge(tx, key, { codeHash: null, codeExpiresAt: null });
    return null;
  });
}
