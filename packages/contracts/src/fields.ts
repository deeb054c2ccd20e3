import Joi from 'joi';
import type { RefusalCode } from './errors';

export const MAX_NAME_LENGTH = 60;

/** Makes a refusal code the schema's only message, so a form and the server name a fault alike. */
export function refusedAs<Schema extends Joi.Schema>(code: RefusalCode, schema: Schema): Schema {
  return schema.messages({ '*': code }) as Schema;
}

/** A document id. It is safe inside a Firestore path and an object key. */
export const idSchema = Joi.string().pattern(/^[A-Za-z0-9][\w-]{0,127}$/);

/** A field that may be left out. Firebase's JavaScript SDK sends `undefined` as null. */
export function optional(schema: Joi.Schema): Joi.Schema {
  return schema.empty(null);
}

/** Left where a text field or a client's `slice` cuts at a length limit. */
const HALF_AN_EMOJI = /\p{Cs}/gu;
const SOMETHING_VISIBLE = /[^\s\p{Cc}\p{Cf}]/u;

export const textSchema = Joi.string().trim().replace(HALF_AN_EMOJI, '').pattern(SOMETHING_VISIBLE);

/** Pasted text brings line breaks, tabs and odd spaces. Each run of them becomes one space. */
export function oneLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

export const lineSchema = textSchema.custom(oneLine);

/** The name of a person, an organization, a space or a folder. */
export const nameSchema = refusedAs('invalidName', lineSchema.max(MAX_NAME_LENGTH));

/** A copied address may bring invisible marks, and some keyboards type full-width letters. */
function plainAddress(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase();
}

// Metro takes joi's browser build, which has no list of top-level domains.
export const emailSchema = refusedAs(
  'invalidEmail',
  Joi.string().custom(plainAddress).email({ tlds: false }),
);
