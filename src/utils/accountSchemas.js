import * as z from 'zod/mini';

import {
  MAX_FEEDBACK_LENGTH,
  MAX_NAME_LENGTH,
  MIN_FEEDBACK_LENGTH,
  SIGN_IN_CODE_LENGTH,
} from '../config/accountLimits';

// Each message is a translation key.

/** Counts code points, as the server does; `length` counts 𠮷 or an emoji twice. */
export function countCharacters(text) {
  return Array.from(text).length;
}

/** Reads a code from typed or pasted text, such as `４８１ ２０７`. */
export function normalizeSignInCode(text) {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

// A Japanese keyboard can type an address in full-width characters.
const normalizedAddress = z.string().check(z.normalize('NFKC'), z.trim(), z.toLowerCase());
const isEmail = (text) => z.regexes.email.test(text);

export const emailFormSchema = z.object({
  email: normalizedAddress.check(z.refine(isEmail, 'signIn.emailInvalid')),
});

export const nameFormSchema = z.object({
  displayName: z.string().check(
    z.trim(),
    z.minLength(1, 'name.required'),
    z.refine((name) => countCharacters(name) <= MAX_NAME_LENGTH, 'name.tooLong'),
  ),
});

export const feedbackFormSchema = z.object({
  category: z.enum(['question', 'bug', 'idea']),
  message: z.string().check(
    z.trim(),
    z.refine((message) => countCharacters(message) >= MIN_FEEDBACK_LENGTH, 'feedback.tooShort'),
    z.refine((message) => countCharacters(message) <= MAX_FEEDBACK_LENGTH, 'feedback.tooLong'),
  ),
  replyEmail: normalizedAddress.check(
    z.refine((text) => text === '' || isEmail(text), 'signIn.emailInvalid'),
  ),
});
