import fc from 'fast-check';
import type { Fault } from '../../../../../dev/FakeMediaStore';
import { CaptureRig } from '../../../../../dev/testing/capture-rig';

const anEvent = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({ type: fc.constant('write'), text: fc.string({ minLength: 1 }) }),
  },
  { weight: 4, arbitrary: fc.record({ type: fc.constant('wait'), ms: fc.nat(40_000) }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('network'), isOnline: fc.boolean() }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('patch'), at: fc.nat() }) },
  { weight: 3, arbitrary: fc.record({ type: fc.constantFrom('stop', 'relaunch', 'process') }) },
);

/** How one call to the server goes. The app may die while it is under way. */
const aCall = fc.record({
  fault: fc.constantFrom<Fault | null>(null, null, 'refused', 'refused', 'replyLost', 'garbled'),
  takesMs: fc.nat(8000),
  killsApp: fc.nat(14).map((roll) => roll === 7),
});

type ValueOf<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;

/** Lives through the events, and gives the file as its writer left it. */
async function liveThrough(rig: CaptureRig, id: string, events: ValueOf<typeof anEvent>[]) {
  let file = 'header';
  await rig.cut(id, file);
  for (const event of events) {
    if (event.type === 'wait') await rig.pass(event.ms);
    if (event.type === 'network') rig.phone.network.setOnline(event.isOnline);
    if (event.type === 'relaunch') await rig.launch();
    if (event.type === 'process' && rig.store.recordings.has(id)) rig.store.process(id);
    if (rig.take(id)?.status !== 'recording') continue;
    if (event.type === 'write') file += event.text;
    if (event.type === 'patch') file = [...file].with(event.at % file.length, '#').join('');
    await (event.type === 'stop' ? rig.finish(id, file) : rig.cut(id, file));
  }
  return file;
}

test('whatever fails, goes offline or restarts, the server ends with the exact file', async () => {
  const events = fc.array(anEvent, { maxLength: 40, size: 'max' });
  const calls = fc.array(aCall, { maxLength: 40, size: 'max' });
  const property = fc.asyncProperty(events, calls, async (events, [...calls]) => {
    const rig = await new CaptureRig().launch();
    rig.store.faultOf = async () => {
      const call = calls.shift();
      if (call?.killsApp) rig.kill();
      await new Promise<void>((done) => rig.phone.clock.after(call?.takesMs ?? 0, done));
      return call?.fault ?? null;
    };
    const id = await rig.add('camera');
    const file = await liveThrough(rig, id, events);

    rig.phone.network.setOnline(true);
    for (let day = 0; day < 50 && rig.phone.files.has(id); day++) {
      await rig.launch();
      if (rig.take(id)?.status === 'failed') rig.queue.retry(id);
      await rig.pass(600_000);
      if (rig.store.recordings.has(id)) rig.store.process(id);
    }

    expect(rig.store.get(id).masterReady).toBe(true);
    expect(String(rig.store.fileOf(id))).toBe(file);
    expect(rig.phone.files.paths).toEqual([]);
  });
  await fc.assert(property, { seed: 20_270_107, numRuns: 300 });
});
