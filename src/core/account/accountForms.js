import {z} from 'zod';

/** The server's limits on a new handle and a new password, in characters. */
export const ACCOUNT_LIMITS = Object.freeze({minHandleLength: 3, maxHandleLength: 20, minPasswordLength: 8, maxPasswordLength: 128});

const {minHandleLength, maxHandleLength, minPasswordLength, maxPasswordLength} = ACCOUNT_LIMITS;

// Each message is an error code, which the app translates. Handles are shown with an "@", so one may be typed or pasted.
const normalizedHandle = z.string().overwrite((text) => text.trim().replace(/^@/, '').toLowerCase());
const existingHandle = normalizedHandle.min(1, 'handleRequired');
const newHandle = existingHandle
    .regex(/^[a-z0-9_]+$/, 'handleCharacters')
    .min(minHandleLength, 'handleLength')
    .max(maxHandleLength, 'handleLength');
const existingPassword = z.string().min(1, 'passwordRequired').max(maxPasswordLength, 'passwordTooLong');
const newPassword = z.string().min(minPasswordLength, 'passwordTooShort').max(maxPasswordLength, 'passwordTooLong');

/** The values of Sign in. */
export const signInSchema = z.object({handle: existingHandle, password: existingPassword});

/** The values of Create account. */
export const registrationSchema = z.object({handle: newHandle, password: newPassword});

/** The values of Change password. `password` is the current one. */
export const passwordChangeSchema = z.object({password: existingPassword, newPassword});

/** The values of Delete account. */
export const accountDeletionSchema = z.object({password: existingPassword});
