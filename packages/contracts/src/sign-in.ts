import Joi from 'joi';
import { emailSchema, refusedAs } from './fields';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_GUESSES = 5;
export const RESEND_WAIT_SECONDS = 30;

export interface SignInApi {
  requestCode(request: { email: string }): void;
  verifyCode(request: { email: string; code: string }): { token: string; orgId: string | null };
}

/** Mail apps copy a code with spaces, and some keyboards type full-width digits. */
export function digitsOf(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

export const requestCodeSchema = Joi.object({ email: emailSchema.required() });

export const verifyCodeSchema = requestCodeSchema.keys({
  code: refusedAs('wrongCode', Joi.string().custom(digitsOf).length(CODE_LENGTH).required()),
});
