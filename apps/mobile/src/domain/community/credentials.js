import { displayNameSchema } from '@upcurl/functions/shared/profile';
import { z } from 'zod';

export const PASSWORD_MIN_LENGTH = 8;

export const passwordResetSchema = z.object({
  email: z.string().trim().pipe(z.email('Enter an email address like name@example.com.')),
});

export const passwordSchema = z.object({ password: z.string().min(1, 'Enter your password.') });

export const signInSchema = passwordResetSchema.extend(passwordSchema.shape);

export const signUpSchema = passwordResetSchema.extend({
  // Autofill can put the email address into the first field of a form.
  displayName: displayNameSchema.refine(
    (name) => !z.email().safeParse(name).success,
    'Everyone sees this name, so don’t use your email.',
  ),
  password: z.string().min(PASSWORD_MIN_LENGTH, `Use at least ${PASSWORD_MIN_LENGTH} characters.`),
});
