import { anEvent } from './native-events';

/** Plays Courier.swift for one shipment. The test says when each request ends. */
export function aBackgroundSession() {
  const change = anEvent();
  const handedOver = anEvent();
  const underway = new Set();
  let sentParts = [];

  function end(numbers) {
    numbers.forEach((number) => underway.delete(number));
    change.emit(session.orders.at(-1)?.recordingId);
  }

  const session = {
    orders: [],
    nextOrder: () => new Promise((resolve) => handedOver.subscribe(resolve)),
    fail: (...numbers) => end(numbers),
    store(...numbers) {
      sentParts = [...sentParts, ...numbers];
      end(numbers);
    },
    endApp: () => change.listeners.clear(),

    onChange: change.subscribe,
    track: async () => ({ sentParts, isUnderway: underway.size > 0 }),
    async send(recordingId, filePath, parts, completionUrl, completionBody) {
      const order = { recordingId, filePath, parts, completionUrl, completionBody };
      sentParts = [];
      parts.forEach((part) => underway.add(part.number));
      session.orders.push(order);
      handedOver.emit(order);
    },
    async drop() {
      sentParts = [];
      end([...underway]);
    },
  };
  return session;
}
