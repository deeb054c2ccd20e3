import Joi from 'joi';
import { idSchema, optional } from './fields';
import {
  ASPECTS,
  RECORDING_KINDS,
  recordingIdSchema,
  titleSchema,
  type Aspect,
  type RecordingKind,
} from './recordings';
import { libraryContextSchema, type LibraryContext } from './teams';

export const MAX_VIDEO_MS = 2 * 60 * 60 * 1000;
export const MAX_FILE_BYTES = 4 * 2 ** 30;
export const MAX_PART_BYTES = 64 * 2 ** 20;
export const MAX_PARTS = 2000;
export const MAX_PARTS_PER_SIGNING = 100;
export const MAX_PHOTO_PIXELS = 250_000_000;
const MAX_TURNS = MAX_VIDEO_MS / 1000;

export interface PartSize {
  number: number;
  bytes: number;
}

export interface PartDigest extends PartSize {
  sha256: string;
}

/** From `atMs` on, the picture needs this much clockwise rotation to be upright. */
export interface Turn {
  atMs: number;
  degrees: 0 | 90 | 180 | 270;
}

export interface NewUpload extends LibraryContext {
  recordingId: string;
  kind: RecordingKind;
  title: string;
  aspect?: Aspect;
}

export interface UploadTicket {
  /** A secret that stands in for sign-in on this one upload. */
  uploadId: string;
  shareSlug: string;
  shareUrl: string;
}

export interface UploadsApi {
  createUpload(request: NewUpload): UploadTicket;
  signParts(request: { uploadId: string; parts: PartSize[] }): { urls: string[] };
  completeUpload(request: { uploadId: string; parts: PartDigest[]; turns?: Turn[] }): {
    missingParts: number[];
  };
  /** Says that the phone stopped or retried (`uploading`), or gave up on a part (`failed`). */
  reportUpload(request: { uploadId: string; status: 'uploading' | 'failed' }): void;
}

export const createUploadSchema = libraryContextSchema.keys({
  recordingId: recordingIdSchema.required(),
  kind: Joi.valid(...RECORDING_KINDS).required(),
  title: titleSchema.required(),
  aspect: optional(Joi.valid(...ASPECTS)),
});

const uploadRequestSchema = Joi.object({ uploadId: idSchema.required() });

const partSizeSchema = Joi.object({
  number: Joi.number().integer().min(1).max(MAX_PARTS).message('tooManyParts').required(),
  bytes: Joi.number().integer().min(0).max(MAX_PART_BYTES).message('partTooLarge').required(),
});

const partDigestSchema = partSizeSchema.keys({
  sha256: Joi.string().hex().lowercase().length(64).required(),
});

const turnSchema = Joi.object({
  atMs: Joi.number().min(0).required(),
  degrees: Joi.valid(0, 90, 180, 270).required(),
});

export const signPartsSchema = uploadRequestSchema.keys({
  parts: Joi.array().items(partSizeSchema).max(MAX_PARTS_PER_SIGNING).required(),
});

const numberedFromOne: Joi.CustomValidator<PartSize[]> = (parts, helpers) =>
  parts.every(({ number }, index) => number === index + 1)
    ? parts
    : helpers.message({ custom: '"parts" must be numbered from 1, each number once' });

export const completeUploadSchema = uploadRequestSchema.keys({
  parts: Joi.array()
    .items(partDigestSchema)
    .sort({ by: 'number' })
    .custom(numberedFromOne)
    .required(),
  turns: optional(Joi.array().items(turnSchema).max(MAX_TURNS).sort({ by: 'atMs' })),
});

export const reportUploadSchema = uploadRequestSchema.keys({
  status: Joi.valid('uploading', 'failed').required(),
});
