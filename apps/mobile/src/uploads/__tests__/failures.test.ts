import { CaptureRig } from '../../../../../dev/testing/capture-rig';
import { awaitLinks } from '../await-links';

const TEN_MINUTES = 600_000;

async function aStoreThatRefusesParts() {
  const rig = await new CaptureRig().launch();
  const start = rig.phone.clock.now();
  const triedAt: number[] = [];
  rig.store.faultOf = ({ name }) => {
    if (name !== 'putPart') return null;
    triedAt.push((rig.phone.clock.now() - start) / 1000);
    return 'refused';
  };
  return { rig, triedAt, recover: () => (rig.store.faultOf = () => null) };
}

test('a part is tried again after 2, 4, 8, 16 and 32 s, and then no more', async () => {
  const { rig, triedAt } = await aStoreThatRefusesParts();
  await rig.add('importVideo', 'video');
  await rig.pass(TEN_MINUTES);
  expect(triedAt).toEqual([0, 2, 6, 14, 30, 62]);
});

test('four failures leave a take uploading', async () => {
  const { rig } = await aStoreThatRefusesParts();
  const id = await rig.add('importVideo', 'video');
  await rig.pass(29_999);
  expect(rig.take(id)).toMatchObject({ status: 'uploading', isWaiting: true });
});

test('the fifth failure marks the take and its recording failed', async () => {
  const { rig } = await aStoreThatRefusesParts();
  const id = await rig.add('importVideo', 'video');
  await rig.pass(30_000);
  expect([rig.take(id)?.status, rig.store.get(id).status]).toEqual(['failed', 'failed']);
});

test('the last automatic try can still deliver a failed take', async () => {
  const { rig, recover } = await aStoreThatRefusesParts();
  const id = await rig.add('importVideo', 'video');
  await rig.pass(30_000);
  recover();
  await rig.pass(32_000);
  expect([rig.take(id)?.status, rig.store.get(id).status]).toEqual(['processing', 'processing']);
});

test('Retry sends a failed take at once', async () => {
  const { rig, recover } = await aStoreThatRefusesParts();
  const id = await rig.add('importVideo', 'video');
  await rig.pass(TEN_MINUTES);
  recover();
  rig.queue.retry(id);
  await rig.pass();
  expect(String(rig.store.fileOf(id))).toBe('video');
});

test('Retry gives a part all its tries again', async () => {
  const { rig, triedAt } = await aStoreThatRefusesParts();
  const id = await rig.add('importVideo', 'video');
  await rig.pass(100_000);
  rig.queue.retry(id);
  await rig.pass(TEN_MINUTES);
  expect(triedAt.slice(6)).toEqual([100, 102, 106, 114, 130, 162]);
});

test('a take goes on recording when its parts fail, and Stop tries them afresh', async () => {
  const { rig, recover } = await aStoreThatRefusesParts();
  const id = await rig.add('camera');
  await rig.cut(id, 'one');
  await rig.pass(TEN_MINUTES);
  expect(rig.take(id)?.status).toBe('recording');
  recover();
  await rig.finish(id, 'one two');
  expect(String(rig.store.fileOf(id))).toBe('one two');
});

test('a transfer that an outage cuts off is not counted as an attempt', async () => {
  const rig = await new CaptureRig().launch();
  rig.store.faultOf = () => {
    rig.phone.network.setOnline(false);
    return 'refused';
  };
  const id = await rig.add('importVideo', 'video');
  for (let outage = 0; outage < 10; outage++) {
    rig.phone.network.setOnline(true);
    await rig.pass();
  }
  expect(rig.take(id)?.status).toBe('uploading');
});

test('one failing take does not hold up the next', async () => {
  const { rig } = await aStoreThatRefusesParts();
  const failingId = await rig.add('importVideo', 'first');
  rig.store.faultOf = ({ recordingId }) => (recordingId === failingId ? 'refused' : null);
  const id = await rig.add('importVideo', 'second');
  expect(rig.take(id)?.status).toBe('processing');
});

test('rows that a full disk refused are stored with the next change', async () => {
  const rig = await new CaptureRig().launch();
  const setMany = jest.spyOn(rig.phone.storage, 'setMany').mockRejectedValue(new Error('Full'));
  const id = await rig.add('camera');
  await rig.cut(id, 'one');
  setMany.mockRestore();
  await rig.cut(id, 'one two');
  await rig.launch();
  expect(rig.store.putsOf(id)).toEqual([1, 2]);
  expect(String(rig.store.fileOf(id))).toBe('one two');
});

test('a take that has run out of tries resumes at the next launch', async () => {
  const { rig, recover } = await aStoreThatRefusesParts();
  const id = await rig.add('importVideo', 'video');
  await rig.pass(TEN_MINUTES);
  recover();
  await rig.launch();
  expect(rig.take(id)?.status).toBe('processing');
});

test('a take that has run out of tries resumes on a new connection', async () => {
  const { rig, recover } = await aStoreThatRefusesParts();
  const id = await rig.add('importVideo', 'video');
  await rig.pass(TEN_MINUTES);
  recover();
  rig.phone.network.setOnline(false);
  rig.phone.network.setOnline(true);
  await rig.pass();
  expect(rig.take(id)?.status).toBe('processing');
});

test('a report of failure that gets no answer does not delay the last try', async () => {
  const { rig, triedAt } = await aStoreThatRefusesParts();
  jest.spyOn(rig.store, 'report').mockReturnValue(new Promise(() => undefined));
  await rig.add('importVideo', 'video');
  await rig.pass(TEN_MINUTES);
  expect(triedAt.at(-1)).toBe(62);
});

test('an import stops waiting for its link when the server gives no answer', async () => {
  const rig = await new CaptureRig().launch();
  rig.store.faultOf = () => new Promise(() => undefined);
  const links = awaitLinks(rig.queue, rig.phone.clock, [await rig.add('importVideo', 'video')]);
  await rig.pass(10_000);
  expect(await links).toEqual([]);
});

test('a queue whose storage could not be read opens once it can', async () => {
  const rig = await new CaptureRig().launch();
  const id = await rig.add('importVideo', 'video');
  jest.spyOn(rig.phone.storage, 'getMany').mockRejectedValueOnce(new Error('Locked'));
  await Promise.all([rig.launch(), rig.pass(2000)]);
  expect(rig.take(id)).toBeDefined();
});
