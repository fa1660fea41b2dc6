import * as z from "zod";
import type { Profile } from "./profile";

/** `GET /api/account` */
export interface AccountDetails {
  id: string;
  email: string;
  profile: Profile | null;
}

/** `GET /api/config`, which needs no token. */
export interface ServerConfig {
  product: "maritime-toolkit";
  /** The address at which the server expects to be reached. */
  publicUrl: string;
  supportEmail: string | null;
}

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const TOO_LONG = `A password has at most ${MAX_PASSWORD_LENGTH} characters.`;

export const emailAddress = z
  .string({ error: "Enter your e-mail address." })
  .trim()
  .toLowerCase()
  .min(1, "Enter your e-mail address.")
  .max(254, "This address is too long.")
  .pipe(z.email("Enter an e-mail address such as name@example.com."));

export const currentPassword = z
  .string({ error: "Enter your password." })
  .min(1, "Enter your password.")
  .max(MAX_PASSWORD_LENGTH, TOO_LONG);

export const newPassword = z
  .string({ error: "Choose a password." })
  .min(MIN_PASSWORD_LENGTH, `Use a password of at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, TOO_LONG);

export const passwordChangeSchema = z.object({ currentPassword, newPassword });

export type PasswordChange = z.output<typeof passwordChangeSchema>;

export const accountDeletionSchema = z.object({ password: currentPassword });
