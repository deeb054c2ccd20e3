import Joi from 'joi';

/** `users/{uid}`. The name is empty until the first sign-in has asked for it. */
export interface User {
  id: string;
  email: string;
  displayName: string;
  createdAt: number;
}

export interface AccountApi {
  deleteAccount(request: null): void;
}

export const deleteAccountSchema = Joi.object({}).allow(null);
