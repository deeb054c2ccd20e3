import { CaptureRig } from '../../../../../dev/testing/capture-rig';
import { LARGEST_PART_BYTES } from '../part-list';

async function aTakeOfThreeParts() {
  const rig = await new CaptureRig().launch();
  const id = await rig.add('camera');
  for (const content of ['head', 'head one', 'head one two']) await rig.cut(id, content);
  return { rig, id };
}

test('the link exists before the first part', async () => {
  const rig = await new CaptureRig().launch();
  const id = await rig.add('camera');
  expect(rig.take(id)).toMatchObject({ status: 'recording', shareSlug: id, totalBytes: 0 });
});

test('each cut is sent while the take goes on', async () => {
  const { rig, id } = await aTakeOfThreeParts();
  expect(rig.store.putsOf(id)).toEqual([1, 2, 3]);
});

test('a cut that finds no new bytes makes no part', async () => {
  const { rig, id } = await aTakeOfThreeParts();
  await rig.cut(id, 'head one two');
  expect(rig.store.putsOf(id)).toEqual([1, 2, 3]);
});

test('Stop sends only the end of the file and the part whose header was patched', async () => {
  const { rig, id } = await aTakeOfThreeParts();
  await rig.finish(id, 'HEAD one two index');
  expect(rig.store.putsOf(id)).toEqual([1, 2, 3, 4, 1]);
  expect(String(rig.store.fileOf(id))).toBe('HEAD one two index');
});

test('a file that its writer shortens at Stop arrives as it ended', async () => {
  const { rig, id } = await aTakeOfThreeParts();
  await rig.finish(id, 'head o');
  expect(String(rig.store.fileOf(id))).toBe('head o');
});

test('Stop sets the recording to uploading while parts are left', async () => {
  const { rig, id } = await aTakeOfThreeParts();
  rig.store.faultOf = ({ name }) => (name === 'putPart' ? 'refused' : null);
  await rig.finish(id, 'head one two end');
  expect(rig.store.get(id).status).toBe('uploading');
  expect(rig.take(id)).toMatchObject({ status: 'uploading', progress: 0.75 });
});

test('a part that the server finds wrong is sent again', async () => {
  const rig = await new CaptureRig().launch();
  rig.store.faultOf = () => 'garbled';
  const id = await rig.add('importVideo', 'video');
  rig.store.faultOf = () => null;
  rig.store.process(id);
  await rig.pass(2000);
  expect(String(rig.store.fileOf(id))).toBe('video');
  expect(rig.store.get(id).status).toBe('processing');
});

test('an import needs the disk space of one part beyond its own', async () => {
  const rig = await new CaptureRig().launch();
  const fileBytes = 5 * LARGEST_PART_BYTES + 1;
  const id = await rig.add('importVideo', new Uint8Array(fileBytes));
  expect(rig.store.putsOf(id)).toEqual([1, 2, 3, 4, 5, 6]);
  expect(rig.phone.files.peakBytes).toBe(fileBytes + LARGEST_PART_BYTES);
});

test('the 1,440th part stores as few rows as the 12th', async () => {
  const rig = await new CaptureRig().launch();
  const id = await rig.add('camera');
  const setMany = jest.spyOn(rig.phone.storage, 'setMany');
  const rowCounts = [];
  for (let number = 1; number <= 1440; number++) {
    setMany.mockClear();
    await rig.cut(id, new Uint8Array(number));
    rowCounts.push(setMany.mock.calls.flatMap(([rows]) => Object.keys(rows)).length);
  }
  expect([rowCounts[11], rowCounts[1439]]).toEqual([2, 2]);
});

test("a live take's part goes ahead of the rest of a large import", async () => {
  const rig = await new CaptureRig().launch();
  rig.store.faultOf = ({ name }) =>
    name === 'putPart'
      ? new Promise((done) => rig.phone.clock.after(1000, () => done(null)))
      : null;
  const importId = await rig.add('importVideo', new Uint8Array(3 * LARGEST_PART_BYTES));
  const takeId = await rig.add('camera');
  await rig.cut(takeId, 'one');
  await rig.cut(takeId, 'one two');
  await rig.pass(10_000);
  const senders = rig.store.calls.filter(({ name }) => name === 'putPart');
  expect(senders.map((call) => call.recordingId)).toEqual([
    importId,
    takeId,
    takeId,
    importId,
    importId,
  ]);
});
