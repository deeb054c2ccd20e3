import type { Server } from '@showfinch/functions/src/core/server';
import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

/** Also finds documents whose parent has been deleted. */
async function everythingUnder(parent: Firestore | DocumentReference): Promise<DocumentSnapshot[]> {
  const found: DocumentSnapshot[] = [];
  for (const collection of await parent.listCollections()) {
    for (const ref of await collection.listDocuments()) {
      found.push(await ref.get(), ...(await everythingUnder(ref)));
    }
  }
  return found.filter(({ exists }) => exists);
}

/** The path of each document in the whole database that has one of the texts in its path or data. */
export async function documentsMentioning({ db }: Server, texts: string[]): Promise<string[]> {
  const mentions = (snapshot: DocumentSnapshot): boolean => {
    const whole = snapshot.ref.path + JSON.stringify(snapshot.data());
    return texts.some((text) => whole.includes(text));
  };
  return (await everythingUnder(db)).filter(mentions).map(({ ref }) => ref.path);
}
