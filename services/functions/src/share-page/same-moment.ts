import { toMasterTime, toVersionTime, type Range } from '@showfinch/contracts';
import Joi from 'joi';
import { validated } from '../core/define';

/** Where an open page is in the version that it has been playing. */
interface Place {
  keptRanges: Range[] | null;
  atMs: number;
}

const time = Joi.number().min(0).required();

const placeSchema = Joi.object({
  keptRanges: Joi.array().items({ startMs: time, endMs: time }).allow(null).required(),
  atMs: time,
});

/** Where the picture that a page has on screen is in the current version, given its `keptRanges`. */
export function sameMoment(place: unknown, keptRanges: Range[] | null): number {
  const earlier = validated<Place>(placeSchema, place);
  return toVersionTime(keptRanges, toMasterTime(earlier.keptRanges, earlier.atMs));
}
