import { CaptureRig } from '../../../../../dev/testing/capture-rig';
import { LARGEST_PART_BYTES } from '../part-list';

async function anImport({ isOnline = true } = {}) {
  const rig = await new CaptureRig().launch();
  rig.phone.network.setOnline(isOnline);
  return { rig, id: await rig.add('importVideo', 'video') };
}

function leftOnPhone({ phone }: CaptureRig) {
  return [...phone.files.paths, ...Object.keys(phone.storage.items)];
}

test('after ten minutes offline at 75% and a relaunch, only the missing part is sent', async () => {
  const rig = await new CaptureRig().launch();
  rig.store.faultOf = ({ partNumber }) => {
    if (partNumber === 3) rig.phone.network.setOnline(false);
    return null;
  };
  const id = await rig.add('importVideo', new Uint8Array(4 * LARGEST_PART_BYTES));
  await rig.pass(600_000);
  await rig.launch();
  expect(rig.take(id)).toMatchObject({ status: 'uploading', progress: 0.75 });

  rig.phone.network.setOnline(true);
  await rig.pass();

  expect(rig.store.putsOf(id)).toEqual([1, 2, 3, 4]);
  expect(rig.store.get(id).status).toBe('processing');
});

test.each([
  ['plays from its quick copy', { status: 'ready' }],
  ['has only a partial master', { status: 'ready', masterReady: true, partial: true }],
  ['has failed on the server', { status: 'failed' }],
] as const)('the file is kept while the recording %s', async (_, state) => {
  const { rig, id } = await anImport();
  rig.store.update(id, state);
  await rig.pass();
  expect(rig.phone.files.has(id)).toBe(true);
});

test('nothing of a take is left on the phone once its master is made', async () => {
  const { rig, id } = await anImport();
  rig.store.process(id);
  await rig.pass();
  expect([...leftOnPhone(rig), ...rig.queue.takes()]).toEqual([]);
});

test('a recording that is deleted elsewhere leaves the phone too', async () => {
  const { rig, id } = await anImport();
  await rig.store.remove(id);
  await rig.pass();
  expect(leftOnPhone(rig)).toEqual([]);
});

test('a recording that merely cannot be read keeps its file', async () => {
  const { rig, id } = await anImport();
  jest.spyOn(rig.store, 'watch').mockImplementation((_, listener) => {
    queueMicrotask(() => listener(null));
    return () => undefined;
  });
  await rig.launch();
  expect(rig.phone.files.has(id)).toBe(true);
});

test('a take discarded offline frees its space at once', async () => {
  const { rig, id } = await anImport({ isOnline: false });
  rig.queue.discard(id);
  await rig.pass();
  expect([...rig.phone.files.paths, ...rig.queue.takes()]).toEqual([]);
});

test('a discarded take is deleted from the server however long that is down', async () => {
  const { rig, id } = await anImport();
  rig.store.faultOf = () => 'refused';
  rig.queue.discard(id);
  await rig.pass(600_000);
  rig.store.faultOf = () => null;
  await rig.launch();
  expect(rig.store.recordings.has(id)).toBe(false);
});

test("another account neither sees nor sends the first one's queue", async () => {
  const { rig } = await anImport({ isOnline: false });
  rig.queue.close();
  await rig.queue.open('kim');
  rig.phone.network.setOnline(true);
  await rig.pass(60_000);
  expect([...rig.queue.takes(), ...rig.store.calls]).toEqual([]);
});

test('an account that signs in again finds its queue', async () => {
  const { rig, id } = await anImport({ isOnline: false });
  await rig.launch('kim');
  rig.phone.network.setOnline(true);
  await rig.launch('sam');
  expect(String(rig.store.fileOf(id))).toBe('video');
});

test("erasing an account leaves only the other account's takes", async () => {
  const { rig } = await anImport({ isOnline: false });
  await rig.launch('kim');
  const keptId = await rig.add('importVideo', 'other');
  await rig.queue.erase('sam');
  expect(leftOnPhone(rig).filter((name) => !name.includes(keptId))).toEqual([]);
  expect(rig.take(keptId)).toBeDefined();
});
