import type { DocumentData, DocumentReference, Transaction } from 'firebase-admin/firestore';

/** A document's fields. Read in a transaction, they stay as they are until it ends. */
export async function read<Data extends DocumentData>(
  ref: DocumentReference<Data, Data>,
  transaction?: Transaction,
): Promise<Data | undefined> {
  return (await (transaction ? transaction.get(ref) : ref.get())).data();
}
