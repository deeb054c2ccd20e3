import {
  onSnapshot,
  Timestamp,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
} from 'firebase/firestore';
import type { Unsubscribe } from '../ports/unsubscribe';
import type { AppError } from '../utils/app-error';
import { toAppError } from './firebase-errors';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 32_000;

/** A value that keeps arriving. After `notAllowed` it ends; after any other error it tries again. */
export type Live<Value> = (
  onValue: (value: Value) => void,
  onError: (error: AppError) => void,
) => Unsubscribe;

/** A document with its id, and with milliseconds for each `Timestamp`. */
export function fromSnapshot<Document>(snapshot: DocumentSnapshot): Document {
  const fields = Object.entries(snapshot.data({ serverTimestamps: 'estimate' }) ?? {}).map(
    ([name, value]) => [name, value instanceof Timestamp ? value.toMillis() : value],
  );
  return { ...Object.fromEntries(fields), id: snapshot.id } as Document;
}

export function liveDocument<Document>(reference: DocumentReference): Live<Document | null> {
  return retrying((onValue, onError) =>
    onSnapshot(
      reference,
      { includeMetadataChanges: true },
      (snapshot) => {
        const isFromServer = !snapshot.metadata.fromCache;
        if (snapshot.exists()) onValue(fromSnapshot<Document>(snapshot));
        else if (isFromServer) onValue(null);
      },
      onError,
    ),
  );
}

export function liveQuery<Document>(query: Query): Live<Document[]> {
  return retrying((onValue, onError) => {
    let hasHeardServer = false;
    return onSnapshot(
      query,
      { includeMetadataChanges: true },
      (snapshot) => {
        // Offline, Firestore answers with whatever it has in memory, which may be nothing.
        hasHeardServer ||= !snapshot.metadata.fromCache;
        if (hasHeardServer) onValue(snapshot.docs.map((found) => fromSnapshot<Document>(found)));
      },
      onError,
    );
  });
}

function retrying<Value>(
  listen: (onValue: (value: Value) => void, onError: (error: unknown) => void) => Unsubscribe,
): Live<Value> {
  return (onValue, onError) => {
    let waitMs = FIRST_RETRY_MS;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let stopListening = listen(handleValue, handleError);

    function handleValue(value: Value): void {
      waitMs = FIRST_RETRY_MS;
      onValue(value);
    }

    function handleError(error: unknown): void {
      const failure = toAppError(error);
      if (failure.code !== 'notAllowed') {
        timer = setTimeout(() => (stopListening = listen(handleValue, handleError)), waitMs);
        waitMs = Math.min(waitMs * 2, LONGEST_RETRY_MS);
      }
      onError(failure);
    }

    return () => {
      clearTimeout(timer);
      stopListening();
    };
  };
}
