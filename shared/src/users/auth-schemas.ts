import { z } from 'zod';
import { createRequiredTextSchema, getMaxLengthMessage, MAX_NAME_LENGTH } from '../common';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

export const RESET_CODE_LENGTH = 8;
export const RESET_CODE_TTL_MINUTES = 30;

export const personNameSchema = createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter your name');

export const organizationNameSchema = createRequiredTextSchema(
  MAX_NAME_LENGTH,
  'Enter your restaurant or company name',
);

export const emailSchema = createRequiredTextSchema(254, 'Enter an email address')
  .toLowerCase()
  .regex(z.regexes.email, 'Enter an email such as you@example.com');

export const currentPasswordSchema = z
  .string('Enter your password')
  .min(1, 'Enter your password')
  .max(MAX_PASSWORD_LENGTH, getMaxLengthMessage(MAX_PASSWORD_LENGTH));

export const newPasswordSchema = currentPasswordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`,
);

export const signUpSchema = z.object({
  name: personNameSchema,
  organizationName: organizationNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});
export type SignUpInput = z.output<typeof signUpSchema>;

export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export type SignInInput = z.output<typeof signInSchema>;

export const requestResetCodeSchema = z.object({ email: emailSchema });
export type RequestResetCodeInput = z.output<typeof requestResetCodeSchema>;

const resetCodeSchema = createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter the code from the email')
  .overwrite(code => code.replace(/\D/g, ''))
  .length(RESET_CODE_LENGTH, `The code has ${RESET_CODE_LENGTH} digits`);

export const resetPasswordSchema = z.object({
  email: emailSchema,
  code: resetCodeSchema,
  password: newPasswordSchema,
});
export type ResetPasswordInput = z.output<typeof resetPasswordSchema>;

export const changePasswordSchema = z.object({
  password: currentPasswordSchema,
  newPassword: newPasswordSchema,
});
export type ChangePasswordInput = z.output<typeof changePasswordSchema>;
