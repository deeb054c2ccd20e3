// The emulator runs any query. Production refuses one that has no index.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../../../dev/paths';
import { fieldOverrides, indexes } from '../firestore.indexes.json';
import { QUERIES, type QueryShape } from './queries';

const NEEDS_MORE_THAN_EQUALITY =
  /\b(orderBy|collectionGroup|aggregate|getAggregateFromServer)\(|\bwhere\(\s*[^,]+,\s*'(<|>|!=|not-in)/;
const QUERIED_FIELD = /\b(?:where|orderBy|sum|average)\(\s*'([\w.]+)'(, 'desc')?/g;

const SOURCE_FILES = ['apps/mobile/src', 'services/functions/src']
  .flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true }).map((file) => `${folder}/${file}`),
  )
  .filter((file) => /\.tsx?$/.test(file) && !file.includes('__tests__'));

const sourceOf = (file: string) => readFileSync(join(ROOT, file), 'utf8');
const fieldsOf = ({ equal = [], ordered = [] }: QueryShape) => [...equal, ...ordered];

function fieldsQueriedIn(file: string) {
  const matches = [...sourceOf(file).matchAll(QUERIED_FIELD)];
  return matches.map(([, field, downwards]) => (downwards ? `-${field}` : field));
}

function indexFor(query: QueryShape) {
  return {
    collectionGroup: query.of,
    queryScope: query.group ? 'COLLECTION_GROUP' : 'COLLECTION',
    fields: fieldsOf(query).map((field) => ({
      fieldPath: field.replace('-', ''),
      order: field.startsWith('-') ? 'DESCENDING' : 'ASCENDING',
    })),
  };
}

const needed = Object.values(QUERIES).flat().map(indexFor);

test('queries.ts lists each file that sorts, bounds, adds up or crosses collections', () => {
  const files = SOURCE_FILES.filter((file) => NEEDS_MORE_THAN_EQUALITY.test(sourceOf(file)));
  expect(new Set(Object.keys(QUERIES))).toEqual(new Set(files));
});

test.each(Object.keys(QUERIES))('queries.ts has the fields that %s queries', (file) => {
  expect(QUERIES[file].flatMap(fieldsOf)).toEqual(expect.arrayContaining(fieldsQueriedIn(file)));
});

test('the composite indexes are exactly those that the queries need', () => {
  expect(new Set(indexes)).toEqual(new Set(needed.filter(({ fields }) => fields.length > 1)));
});

test('a field that is queried across collections has an index of that scope', () => {
  const declared = fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes }) =>
    indexes.map(({ queryScope, order }) => ({
      collectionGroup,
      queryScope,
      fields: [{ fieldPath, order }],
    })),
  );
  const acrossCollections = needed.filter(
    ({ queryScope, fields }) => queryScope === 'COLLECTION_GROUP' && fields.length === 1,
  );
  expect(declared).toEqual(expect.arrayContaining(acrossCollections));
});

test('no query names a field that is exempt from indexing', () => {
  const queried = SOURCE_FILES.flatMap(fieldsQueriedIn).map((field) => field.replace('-', ''));
  const exempt = fieldOverrides.filter(({ indexes }) => indexes.length === 0);
  expect(exempt.filter(({ fieldPath }) => queried.includes(fieldPath))).toEqual([]);
});

test.each(['signInCodes', 'rateLimits', 'invitations', 'inbox', 'views', 'dailyViews'])(
  'the documents of %s have a time to live',
  (collectionGroup) => {
    const policy = { collectionGroup, fieldPath: 'expiresAt', ttl: true };
    expect(fieldOverrides).toContainEqual(expect.objectContaining(policy));
  },
);
