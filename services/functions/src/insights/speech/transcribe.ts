import type { TranscriptLine } from '@showfinch/contracts';
import { mediaInput, streamOutput } from '../../media/ffmpeg';
import { FRAME_SAMPLES, framesOf, SAMPLE_RATE, type Frame } from './frames';
import { linesOf } from './lines';
import { recognise } from './recogniser';
import { framesIn, PADDING, utterancesOf } from './utterances';

/** The model mishears a word at the very edge of its input, where a cut may leave one. */
const SILENT_MARGIN = framesIn(200);
/** An unclear voice this near to clear speech is a shout or a murmur. Further off, it is music. */
const NEAR_SPEECH_MS = 10_000;

/** What is said in a video, by its path or URL. The sound is streamed, so length costs no memory. */
export async function transcribe(
  source: string,
  modelFolder: string | null,
): Promise<TranscriptLine[]> {
  const heard: TranscriptLine[] = [];
  const clear: TranscriptLine[] = [];
  for await (const utterance of utterancesOf(framesOf(soundOf(source)))) {
    // The model closes its input with a full stop, even where we cut while the voice went on.
    const previous = heard.at(-1);
    if (previous && utterance[0]?.hasVoice) previous.text = previous.text.replace(/\.+$/, '');

    const lines = linesOf(utterance, await textOf(utterance, modelFolder));
    heard.push(...lines);
    if (isClearSpeech(utterance)) clear.push(...lines);
  }
  return heard.filter((line) => clear.some((other) => gapBetween(line, other) < NEAR_SPEECH_MS));
}

function soundOf(source: string): AsyncIterable<Buffer> {
  const filters = [
    // Silence fills a late start or a gap, so that a sample's place is its time in the video.
    `aresample=${SAMPLE_RATE}:async=1:first_pts=0`,
    // Turns up a voice that is far from the microphone, which the detector would doubt.
    'dynaudnorm=gausssize=11:altboundary=1',
  ];
  return streamOutput('ffmpeg', [
    mediaInput(source),
    ['-vn', '-af', filters.join(','), '-ac', 1, '-f', 'f32le', '-'],
  ]);
}

async function textOf(utterance: readonly Frame[], modelFolder: string | null): Promise<string> {
  const text = await recognise(samplesOf(utterance, SILENT_MARGIN), modelFolder);
  if (text || !isClearSpeech(utterance)) return text;
  // Now and then the model hears nothing in speech that has silence around it.
  const unpadded = utterance.length > 3 * PADDING ? utterance.slice(PADDING, -PADDING) : utterance;
  return recognise(samplesOf(unpadded, 0), modelFolder);
}

function samplesOf(frames: readonly Frame[], margin: number): Float32Array {
  const samples = new Float32Array((margin + frames.length + margin) * FRAME_SAMPLES);
  frames.forEach((frame, index) => samples.set(frame.samples, (margin + index) * FRAME_SAMPLES));
  return samples;
}

function isClearSpeech(utterance: readonly Frame[]): boolean {
  const voiced = utterance.filter(({ hasVoice }) => hasVoice);
  return voiced.filter(({ hasClearSpeech }) => hasClearSpeech).length > voiced.length / 2;
}

function gapBetween(a: TranscriptLine, b: TranscriptLine): number {
  return Math.max(a.startMs - b.endMs, b.startMs - a.endMs);
}
