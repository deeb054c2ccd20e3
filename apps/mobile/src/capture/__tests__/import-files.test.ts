import { MAX_FILE_BYTES, MAX_VIDEO_MS, titleSchema } from '@showfinch/contracts';
import fc from 'fast-check';
import type { ChosenFile } from '../../../../../dev/stand-ins/capture/pickers';
import { CaptureRig, CONTEXT } from '../../../../../dev/testing/capture-rig';
import { importFiles } from '../import-files';

async function importChosen(rig: CaptureRig, ...chosen: Partial<ChosenFile>[]) {
  const { pickers } = rig.phone;
  pickers.offer(chosen.map((file) => ({ name: 'Demo.mp4', bytes: new Uint8Array(8), ...file })));
  return importFiles(rig.phone, rig.queue, await pickers.files(), CONTEXT);
}

test("an import is moved out of its picker's folder", async () => {
  const rig = await new CaptureRig().launch();
  const { ids } = await importChosen(rig, {});
  await rig.pass();
  expect(rig.phone.files.paths).toEqual([`/takes/${ids[0]}`]);
});

test.each([
  ['Sprint demo.MOV', 'Sprint demo'],
  ['Release 2.1.mp4', 'Release 2.1'],
  ['  two\nlines .mp4', 'two lines'],
  ['Cafe\u0301.heic', 'Café'],
  [`a${'🎬'.repeat(70)}.mp4`, `a${'🎬'.repeat(59)}`],
])('the file %j is titled after its name', async (name, title) => {
  const rig = await new CaptureRig().launch();
  await importChosen(rig, { name });
  expect(rig.queue.takes()[0]?.title).toBe(title);
});

test('any file name gives a title that the server accepts', async () => {
  const aName = fc.string({ unit: 'binary', maxLength: 200, size: 'max' });
  const property = fc.asyncProperty(aName, async (name) => {
    const rig = await new CaptureRig().launch();
    await importChosen(rig, { name });
    expect(titleSchema.required().validate(rig.queue.takes()[0]?.title).error).toBeUndefined();
  });
  await fc.assert(property, { seed: 7, examples: [[''], ['.mp4'], [' .mov'], ['\u200b.mp4']] });
});

test.each([
  ['videoTooLong', { durationMs: MAX_VIDEO_MS + 1 }],
  ['photoTooLarge', { isPhoto: true, width: 20_000, height: 13_000 }],
  ['unreadable', { bytes: null }],
])('a file that is %s is refused before it uploads', async (reason, file) => {
  const rig = await new CaptureRig().launch();
  const { refused } = await importChosen(rig, file);
  expect(refused).toEqual([{ name: 'Demo.mp4', reason }]);
  expect([...rig.store.calls, ...rig.phone.files.paths]).toEqual([]);
});

test('a file past the size limit is refused, and the others chosen with it are not', async () => {
  const rig = await new CaptureRig().launch();
  jest.spyOn(rig.phone.files, 'size').mockResolvedValueOnce(MAX_FILE_BYTES + 1);
  const { refused } = await importChosen(rig, { name: 'Huge.mp4' }, { name: 'Small.mp4' });
  expect(refused).toEqual([{ name: 'Huge.mp4', reason: 'fileTooLarge' }]);
  expect(rig.queue.takes().map((take) => take.title)).toEqual(['Small']);
});
