/**
 * A document as Firestore holds it. The id is the document's name, and each field ending in `At` is
 * the SDK's own `Timestamp`. Everywhere else such a field is milliseconds since 1970.
 */
export type Stored<Document, Timestamp> = {
  [Field in keyof Document as Exclude<Field, 'id'>]: Field extends `${string}At`
    ? Timestamp
    : Document[Field];
};
