import { z } from 'zod';
import { ROLES } from '../enums.js';
import { sixDigitCodeSchema } from '../fields/identifiers.js';
import { mobilePhoneSchema } from '../fields/phones.js';
import { defineText, UNSTORABLE_CHARACTERS } from '../fields/text.js';
import { reportIssue } from '../issues.js';
import { TEXT_LIMITS } from '../limits.js';
import { countCharacters, normalizeInput } from '../text.js';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 20;
const MAX_ADMINISTRATOR_PASSWORD_LENGTH = 128;
const MAX_PASSWORD_CODE_UNITS = 400;

function defineNewPassword(maxLength) {
  const lengthBounds = { min: MIN_PASSWORD_LENGTH, max: maxLength };
  return z
    .string()
    .transform((input, context) => {
      if (input.length > MAX_PASSWORD_CODE_UNITS) {
        return reportIssue(context, 'PASSWORD_LENGTH_INVALID', lengthBounds);
      }
      const password = normalizeInput(input);
      // Such a character arrives by pasting, and could never be typed at sign-in.
      if (UNSTORABLE_CHARACTERS.test(password))
        return reportIssue(context, 'TEXT_CONTROL_CHARACTER');
      const length = countCharacters(password);
      if (length < MIN_PASSWORD_LENGTH || length > maxLength) {
        return reportIssue(context, 'PASSWORD_LENGTH_INVALID', lengthBounds);
      }
      const hasLetterAndDigit = /[a-z]/i.test(password) && /\d/.test(password);
      return hasLetterAndDigit ? password : reportIssue(context, 'PASSWORD_TOO_SIMPLE');
    })
    .describe(`${MIN_PASSWORD_LENGTH} to ${maxLength} characters, with both letters and digits`);
}

/** A password that is only compared with a stored hash, so the strength rules do not apply. */
const existingPasswordSchema = z
  .string()
  .max(MAX_PASSWORD_CODE_UNITS)
  .transform((input, context) => normalizeInput(input) || reportIssue(context, 'REQUIRED'));

const usernameSchema = defineText(TEXT_LIMITS.name).transform((username) =>
  normalizeInput(username).toLowerCase(),
);

export const passwordSchema = defineNewPassword(MAX_PASSWORD_LENGTH);

export const codeRequestSchema = z.object({
  phone: mobilePhoneSchema,
  purpose: z.enum(['register', 'reset']),
});

export const resetPasswordSchema = z.object({
  phone: mobilePhoneSchema,
  code: sixDigitCodeSchema,
  password: passwordSchema,
});

export const addRoleSchema = z.object({ role: z.enum(ROLES) });

export const registerSchema = resetPasswordSchema.extend(addRoleSchema.shape);

export const signInSchema = z.object({
  phone: mobilePhoneSchema,
  password: existingPasswordSchema,
});

export const refreshSessionSchema = z.object({ refreshToken: z.string().min(1).max(200) });

export const changePasswordSchema = z.object({
  currentPassword: existingPasswordSchema,
  newPassword: passwordSchema,
});

/** Adds `confirmPassword`, which the form checks and the server does not take. */
export const changePasswordFormSchema = changePasswordSchema
  .extend({ confirmPassword: existingPasswordSchema })
  .superRefine(({ newPassword, confirmPassword }, context) => {
    if (confirmPassword !== newPassword) {
      reportIssue(context, 'PASSWORD_MISMATCH', { path: ['confirmPassword'] });
    }
  });

export const deleteAccountSchema = z.object({ password: existingPasswordSchema });

export const administratorSignInSchema = z.object({
  username: usernameSchema,
  password: existingPasswordSchema,
});

export const newAdministratorSchema = z.object({
  username: usernameSchema,
  password: defineNewPassword(MAX_ADMINISTRATOR_PASSWORD_LENGTH),
});
