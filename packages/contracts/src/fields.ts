import Joi from 'joi';
import type { RefusalCode } from './errors';

export const MAX_NAME_LENGTH = 60;

/** Makes a refusal code the schema's only message, so a form and the server name a fault alike. */
export function refusedAs<Schema extends Joi.Schema>(code: RefusalCode, schema: Schema): Schema {
  return schema.messages({ '*': code }) as Schema;
}

/** A document id. It is safe inside a Firestore path and an object key. */
export const idSchema = Joi.string().pattern(/^[A-Za-z0-9][\w-]{0,127}$/);

/** The name of a person, an organization, a space or a folder. */
export const nameSchema = refusedAs('invalidName', Joi.string().trim().max(MAX_NAME_LENGTH));

// Metro takes joi's browser build, which has no list of top-level domains.
export const emailSchema = refusedAs(
  'invalidEmail',
  Joi.string().trim().lowercase().email({ tlds: false }),
);
