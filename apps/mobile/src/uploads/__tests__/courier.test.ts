import { FakeCourier } from '../../../../../dev/stand-ins/capture/background-transfer';
import { CaptureRig } from '../../../../../dev/testing/capture-rig';
import { LARGEST_PART_BYTES } from '../part-list';

/** Each call to the server takes a second. */
async function anImportWithTheCourier({ failingPart = 0 } = {}) {
  const rig = new CaptureRig();
  rig.phone.backgroundTransfer.courier = new FakeCourier(rig.phone.files, rig.store);
  await rig.launch();
  const failing = new Set([failingPart]);
  rig.store.faultOf = async ({ partNumber = -1 }) => {
    await new Promise<void>((done) => rig.phone.clock.after(1000, done));
    return failing.delete(partNumber) ? 'refused' : null;
  };
  const id = await rig.add('importVideo', new Uint8Array(2 * LARGEST_PART_BYTES + 1));
  await rig.pass(1000);
  return { rig, id };
}

test('the system completes an upload after the app is gone', async () => {
  const { rig, id } = await anImportWithTheCourier();
  rig.kill();
  await rig.pass(10_000);
  rig.store.process(id);
  expect(await rig.store.urlFor(id)).not.toBeNull();
});

test('a relaunch doubles no part that the system has sent', async () => {
  const { rig, id } = await anImportWithTheCourier();
  rig.kill();
  await rig.pass(2000);
  await rig.launch();
  await rig.pass(10_000);
  expect(rig.store.putsOf(id)).toEqual([1, 2, 3]);
  expect(rig.take(id)?.status).toBe('processing');
});

test('the queue itself sends what the system could not', async () => {
  const { rig, id } = await anImportWithTheCourier({ failingPart: 2 });
  await rig.pass(10_000);
  expect(rig.store.putsOf(id)).toEqual([1, 2, 2, 3]);
});

test('the system stops sending when the account signs out', async () => {
  const { rig, id } = await anImportWithTheCourier();
  rig.queue.recallShipments();
  rig.queue.close();
  await rig.pass(10_000);
  expect(rig.store.putsOf(id)).toEqual([1]);
});

test('a shipment that an outage ended is handed over again when the network returns', async () => {
  const { rig, id } = await anImportWithTheCourier({ failingPart: 1 });
  rig.phone.network.setOnline(false);
  await rig.pass(60_000);
  rig.phone.network.setOnline(true);
  rig.kill();
  await rig.pass(10_000);
  expect(rig.store.get(id).status).toBe('processing');
});
