import { MAX_VIDEO_MS } from '@showfinch/contracts';
import { CaptureRig, CONTEXT } from '../../../../../dev/testing/capture-rig';

async function aCameraTake(ms = 0) {
  const rig = await new CaptureRig().launch();
  const id = await rig.record();
  await rig.pass(ms);
  const state = () => rig.recorder.store.getState();
  const hasArrivedWhole = () => rig.store.fileOf(id).equals(rig.phone.files.read(`${id}.mov`));
  return { rig, id, state, hasArrivedWhole };
}

test('a take goes to the current context', async () => {
  const { rig, id } = await aCameraTake();
  expect(rig.store.get(id).upload).toMatchObject({ ...CONTEXT, kind: 'camera' });
});

test('a part is cut every 5 s', async () => {
  const { rig, id } = await aCameraTake(19_000);
  expect(rig.store.putsOf(id)).toEqual([1, 2, 3]);
});

test('Stop delivers the file and opens the take with no notice', async () => {
  const { rig, id, state, hasArrivedWhole } = await aCameraTake(12_000);
  await rig.stop();
  expect(state()).toEqual({ live: null, endedId: id, stopReasons: { [id]: null } });
  expect(hasArrivedWhole()).toBe(true);
});

test('the screen stays awake for as long as the camera records', async () => {
  const { rig } = await aCameraTake(1000);
  expect(rig.phone.screenAwake.isKeptAwake).toBe(true);
  await rig.stop();
  expect(rig.phone.screenAwake.isKeptAwake).toBe(false);
});

test('a pause counts neither in the timer nor in the live indicator', async () => {
  const { rig, state } = await aCameraTake(3000);
  await rig.recorder.pause();
  await rig.pass(60_000);
  await rig.recorder.resume();
  await rig.pass(2000);
  expect(state().live).toMatchObject({ phase: 'recording', elapsedMs: 5000 });
  expect(rig.phone.liveIndicator.shown).toMatchObject({ phase: 'recording', elapsedMs: 3000 });
});

test("the live indicator's Stop ends a camera take", async () => {
  const { rig, id } = await aCameraTake(4000);
  rig.phone.liveIndicator.tapStop();
  await rig.pass();
  expect([rig.take(id)?.status, rig.phone.liveIndicator.shown]).toEqual(['processing', null]);
});

test('a take that the system ends is kept, as interrupted', async () => {
  const { rig, id, state, hasArrivedWhole } = await aCameraTake(7000);
  rig.phone.camera.interrupt();
  await rig.pass();
  expect([state().stopReasons[id], hasArrivedWhole()]).toEqual(['interrupted', true]);
});

test('a take stops and is kept when the disk is nearly full', async () => {
  const { rig, id, state, hasArrivedWhole } = await aCameraTake(16_000);
  rig.phone.files.capacityBytes = 50 * 2 ** 20;
  await rig.pass(4000);
  expect([state().stopReasons[id], hasArrivedWhole()]).toEqual(['diskFull', true]);
});

test('a take that fills the disk to its last byte is sent once there is room', async () => {
  const { rig, id, state, hasArrivedWhole } = await aCameraTake(16_000);
  rig.phone.files.capacityBytes = rig.phone.files.usedBytes;
  await rig.pass(3000);
  rig.phone.files.capacityBytes *= 2;
  await rig.pass(2000);
  expect([state().stopReasons[id], hasArrivedWhole()]).toEqual(['diskFull', true]);
});

test('a take stops within the limit of two hours and is kept', async () => {
  const { rig, id, state, hasArrivedWhole } = await aCameraTake(MAX_VIDEO_MS - 60_000);
  expect(state().live).not.toBeNull();
  await rig.pass(59_000);
  expect([state().stopReasons[id], hasArrivedWhole()]).toEqual(['limitReached', true]);
});

test('a take is recovered at the launch after a crash', async () => {
  const { rig, id, state, hasArrivedWhole } = await aCameraTake(17_000);
  await rig.launch();
  expect([state().stopReasons[id], hasArrivedWhole()]).toEqual(['recovered', true]);
});

test('a recovered take has its turns', async () => {
  const { rig, id } = await aCameraTake(3000);
  rig.phone.camera.turnTo(90);
  await rig.pass(3000);
  await rig.launch();
  expect(rig.store.get(id).turns).toEqual([{ atMs: 3000, degrees: 90 }]);
});

test('a take begun on its side is landscape', async () => {
  const rig = await new CaptureRig().launch();
  rig.phone.camera.turnTo(270);
  expect(rig.take(await rig.record())?.aspect).toBe('landscape');
});

test('Discard leaves nothing on the phone or the server, and opens nothing', async () => {
  const { rig, state } = await aCameraTake(12_000);
  rig.recorder.discard();
  await rig.pass();
  expect([...rig.phone.files.paths, ...rig.store.recordings]).toEqual([]);
  expect(state()).toMatchObject({ live: null, endedId: null });
});

test('a take whose recording is deleted elsewhere stops', async () => {
  const { rig, id, state } = await aCameraTake(6000);
  await rig.store.remove(id);
  await rig.pass();
  expect(state().live).toBeNull();
});

test('a camera that cannot start leaves no recording and no indicator', async () => {
  const rig = await new CaptureRig().launch();
  rig.phone.camera.isAvailable = false;
  await expect(rig.record()).rejects.toThrow();
  expect([rig.store.calls, rig.phone.liveIndicator.shown]).toEqual([[], null]);
});

test('a double tap on Start makes one take', async () => {
  const rig = await new CaptureRig().launch();
  await Promise.all([rig.record(), rig.record()]);
  expect(rig.store.recordings.size).toBe(1);
});

test('Stop before the camera has started leaves no empty recording', async () => {
  const rig = await new CaptureRig().launch();
  await Promise.all([rig.record(), rig.stop()]);
  expect([rig.store.calls, rig.recorder.store.getState().live]).toEqual([[], null]);
});
