import { CaptureRig, CONTEXT } from '../../../../../dev/testing/capture-rig';

function aPhone(platform: string) {
  const rig = new CaptureRig();
  if (platform === 'iOS') rig.phone.screenRecorder.store = rig.store;
  return rig.launch();
}

async function aScreenTake(platform: string, ms: number) {
  const rig = await aPhone(platform);
  const id = await rig.record({ mode: 'screen' });
  await rig.pass(ms);
  return { rig, id };
}

function hasArrivedWhole({ store, phone }: CaptureRig, id: string) {
  return store.fileOf(id).equals(phone.files.read(`/screen/${id}.mp4`));
}

describe.each(['Android', 'iOS'])('on %s', (platform) => {
  test('each part of a screen take is sent once', async () => {
    const { rig, id } = await aScreenTake(platform, 13_000);
    await rig.stop();
    expect([rig.store.putsOf(id), hasArrivedWhole(rig, id)]).toEqual([[1, 2, 3], true]);
  });

  test("declining the system's prompt leaves no recording and no indicator", async () => {
    const rig = await aPhone(platform);
    rig.phone.screenRecorder.isAllowed = false;
    await rig.record({ mode: 'screen' });
    expect([rig.store.calls, rig.phone.liveIndicator.shown]).toEqual([[], null]);
  });

  test("the recorder's own reason for ending a take reaches the user", async () => {
    const { rig, id } = await aScreenTake(platform, 6000);
    rig.phone.screenRecorder.end('diskFull');
    await rig.pass();
    expect(rig.recorder.store.getState().stopReasons[id]).toBe('diskFull');
  });

  test('a discarded screen take does not come back at the next launch', async () => {
    const { rig } = await aScreenTake(platform, 6000);
    rig.recorder.discard();
    await rig.pass();
    await rig.launch();
    expect([...rig.queue.takes(), ...rig.store.recordings, ...rig.phone.files.paths]).toEqual([]);
  });
});

test('a screen take that dies with the app on Android is recovered', async () => {
  const { rig, id } = await aScreenTake('Android', 17_000);
  await rig.launch();
  expect(rig.recorder.store.getState().stopReasons[id]).toBe('recovered');
  expect(hasArrivedWhole(rig, id)).toBe(true);
});

test('a broadcast that outlives the app is still live after a relaunch', async () => {
  const { rig, id } = await aScreenTake('iOS', 3000);
  rig.kill();
  await rig.pass(9000);
  await rig.launch();
  expect(rig.recorder.store.getState().live).toMatchObject({ id, elapsedMs: 12_000 });
});

test('a broadcast stopped while the app was gone is completed and opened at launch', async () => {
  const { rig, id } = await aScreenTake('iOS', 3000);
  rig.kill();
  await rig.pass(10_000);
  rig.phone.liveIndicator.tapStop();
  await rig.launch();
  expect([rig.recorder.store.getState().endedId, hasArrivedWhole(rig, id)]).toEqual([id, true]);
});

test('a broadcast begun offline gets its upload when the phone is back', async () => {
  const rig = await aPhone('iOS');
  rig.phone.network.setOnline(false);
  const id = await rig.record({ mode: 'screen' });
  await rig.pass(6000);
  rig.phone.network.setOnline(true);
  await rig.pass(1000);
  expect(rig.store.putsOf(id)).toEqual([1]);
});

test('a broadcast begun from Control Center is queued in the current context', async () => {
  const rig = await aPhone('iOS');
  rig.kill();
  const id = (await rig.phone.screenRecorder.start())?.recordingId ?? '';
  await rig.pass(8000);
  rig.phone.screenRecorder.stop();
  await rig.launch();
  expect(rig.store.get(id).upload).toMatchObject({ ...CONTEXT, kind: 'screen' });
  expect(hasArrivedWhole(rig, id)).toBe(true);
});

test("another account does not take over the first one's broadcast", async () => {
  const { rig } = await aScreenTake('iOS', 3000);
  rig.kill();
  rig.phone.screenRecorder.stop();
  await rig.launch('kim');
  expect(rig.queue.takes()).toEqual([]);
});

test('no take starts while the queue can’t be read, since none would be kept', async () => {
  const rig = new CaptureRig();
  jest.spyOn(rig.phone.storage, 'getAllKeys').mockRejectedValue(new Error('Storage is busy'));
  void rig.launch();

  await expect(rig.record({ mode: 'screen' })).rejects.toThrow('No queue is open');
});
