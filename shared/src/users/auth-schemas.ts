import { z } from 'zod';
import { createRequiredTextSchema, MAX_NAME_LENGTH } from '../common';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

export const personNameSchema = createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter your name');

export const organizationNameSchema = createRequiredTextSchema(
  MAX_NAME_LENGTH,
  'Enter your restaurant or company name',
);

export const emailSchema = createRequiredTextSchema(254, 'Enter your email')
  .toLowerCase()
  .regex(z.regexes.email, 'Enter an email such as you@example.com');

export const currentPasswordSchema = z
  .string('Enter your password')
  .min(1, 'Enter your password')
  .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters at most`);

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
