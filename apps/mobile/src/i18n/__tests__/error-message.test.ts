import { REFUSAL_STATUS, type RefusalCode } from '@showfinch/contracts';
import { AppError } from '../../utils/app-error';
import { errorMessage } from '../error-message';

test('every refusal has a whole sentence', () => {
  const codes = Object.keys(REFUSAL_STATUS) as RefusalCode[];

  const sentences = codes.map((code) => errorMessage(new AppError(code)));

  expect(sentences.filter((sentence) => !/^[A-Z][^{}]+\.$/.test(sentence))).toEqual([]);
});

test('a long wait is rounded up to minutes', () => {
  const error = new AppError('tooManyRequests', { retryAfterSeconds: 61 });

  expect(errorMessage(error)).toBe('Too many tries. Try again in 2 minutes.');
});

test('an unexpected error shows none of its own text', () => {
  expect(errorMessage(new TypeError('x is undefined'))).toBe('Something went wrong. Try again.');
});
