import { mkdtemp, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { makeSpeech } from '../../../../../dev/testing/speech';
import { makeMedia, makeVideo } from '../../../../../dev/testing/video';
import { bundledModel, modelInFolder } from '../speech/models';
import { transcribe } from '../speech/transcribe';

const SENTENCES = [
  'We are hiring two engineers and one designer this spring.',
  'The building has a large kitchen and a garden on the roof.',
];
const MELODY = "aevalsrc='sin(2*PI*t*220*pow(2,mod(floor(t*4)*5,12)/12))*exp(-6*mod(t,0.25))/2'";

let folder, speech;

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'showfinch-test-'));
  speech = await makeSpeech(join(folder, 'speech.mp4'), SENTENCES, { pauseMs: 3000 });
});
afterAll(() => rm(folder, { recursive: true }));

const textsOf = (lines) => lines.map(({ text }) => text);
const near = (ms) => expect.closeTo(ms, -3);

test('each sentence is a line, timed within half a second', async () => {
  expect(await transcribe(speech.path, null)).toEqual(
    speech.lines.map(({ startMs, endMs, text }) => ({
      startMs: near(startMs),
      endMs: near(endMs),
      text,
    })),
  );
});

test('a sentence too long for one line gets its full stop at the end alone', async () => {
  const runOn =
    'We are hiring two engineers and one designer this spring because the team that works in the tall building beside the river has more work than it can finish before the end of the year.';
  const { path } = await makeSpeech(join(folder, 'run-on.mp4'), [runOn]);

  const texts = textsOf(await transcribe(path, null));

  expect(texts.join('|')).toMatch(/^[^.]+\|[^.]+\.$/);
});

test('sound that starts after the picture keeps its time in the video', async () => {
  const picture = await makeVideo({ sound: false });
  const late = await makeMedia('mp4', [
    '-i',
    picture,
    '-itsoffset',
    5,
    '-i',
    speech.path,
    '-c',
    'copy',
  ]);

  const [first] = await transcribe(late, null);

  expect(first.startMs).toEqual(near(speech.lines[0].startMs + 5000));
});

test('a very quiet voice is heard', async () => {
  const quiet = await makeMedia('mp4', ['-i', speech.path, '-af', 'volume=-40dB']);

  expect(textsOf(await transcribe(quiet, null))).toEqual(SENTENCES);
});

test.each([
  ['silence', 'anullsrc'],
  ['noise', 'anoisesrc=color=pink:seed=6'],
  ['music', MELODY],
])('%s gives no words', async (_, sound) => {
  expect(await transcribe(await makeVideo({ seconds: 10, sound }), null)).toEqual([]);
});

describe('another model', () => {
  const newFolder = () => mkdtemp(join(folder, 'model-'));

  test('a Moonshine model is run from the folder that the setting names', async () => {
    const model = await newFolder();
    const { moonshine } = await bundledModel(model);
    for (const file of Object.values(moonshine)) await symlink(file, join(model, basename(file)));

    expect(textsOf(await transcribe(speech.path, model))).toEqual(SENTENCES);
  });

  test('of a Whisper model’s two sets of weights, the smaller is taken', async () => {
    const model = await newFolder();
    const weights = ['encoder.onnx', 'encoder.int8.onnx', 'decoder.onnx', 'decoder.int8.onnx'];
    for (const name of [...weights, 'tokens.txt']) await writeFile(join(model, `base-${name}`), '');

    expect((await modelInFolder(model)).whisper).toEqual({
      encoder: join(model, 'base-encoder.int8.onnx'),
      decoder: join(model, 'base-decoder.int8.onnx'),
    });
  });

  test('a folder with no model fails with what it lacks', async () => {
    await expect(transcribe(speech.path, await newFolder())).rejects.toThrow('has no tokens file');
  });
});
