import { z } from 'zod';

const EMAIL_MESSAGE = 'Enter an e-mail address like name@example.com.';

/** Ignores letter case and surrounding spaces, as the server does. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@.]+$/, EMAIL_MESSAGE);

/** Ignores the spaces and hyphens of a pasted code. */
export const signInCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the six digits from the e-mail.');

export const emailFormSchema = z.object({ email: emailSchema });
export const codeFormSchema = z.object({ code: signInCodeSchema });
