import type {
  DocumentData,
  Query,
  QueryDocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';

const PAGE_SIZE = 250;

/** Writes to each document of a query, however many there are, in one transaction a page. */
export async function writeEach<Data extends DocumentData>(
  query: Query<Data, Data>,
  write: (transaction: Transaction, found: QueryDocumentSnapshot<Data, Data>) => void,
): Promise<void> {
  const page = await query.firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(query.limit(PAGE_SIZE));
    docs.forEach((found) => write(transaction, found));
    return docs;
  });
  if (page.length === PAGE_SIZE) await writeEach(query.startAfter(page.at(-1)), write);
}

export function deleteEach<Data extends DocumentData>(query: Query<Data, Data>): Promise<void> {
  return writeEach(query, (transaction, { ref }) => transaction.delete(ref));
}
