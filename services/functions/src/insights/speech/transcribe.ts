import type { TranscriptLine } from '@showfinch/contracts';
import { mediaInput, streamOutput } from '../../media/ffmpeg';
import { FRAME_SAMPLES, framesOf, SAMPLE_RATE, type Frame } from './frames';
import { linesOf } from './lines';
import { recognise } from './recogniser';
import { framesIn, PADDING, utterancesOf } from './utterances';

/** The share of a voice that must be clear speech. Given music, the model would invent words. */
const CLEAR_SHARE = 0.4;
/** The model mishears a word at the very edge of its input, where a cut may leave one. */
const SILENT_MARGIN = framesIn(200);

/** What is said in a video, by its path or URL. The sound is streamed, so length costs no memory. */
export async function transcribe(
  source: string,
  modelFolder: string | null,
): Promise<TranscriptLine[]> {
  const sound = streamOutput('ffmpeg', [
    mediaInput(source),
    // Silence fills a late start or a gap, so that a sample's place is its time in the video.
    ['-vn', '-af', 'aresample=async=1:first_pts=0'],
    ['-ac', 1, '-ar', SAMPLE_RATE, '-f', 'f32le', '-'],
  ]);

  const transcript: TranscriptLine[] = [];
  for await (const utterance of utterancesOf(framesOf(sound))) {
    if (!isSpeech(utterance)) continue;
    // Now and then the model hears nothing in speech that has silence around it.
    const text =
      (await recognise(samplesOf(utterance, SILENT_MARGIN), modelFolder)) ||
      (await recognise(samplesOf(withoutPadding(utterance), 0), modelFolder));
    // It also closes its input with a full stop, even where we cut while the voice went on.
    const previous = transcript.at(-1);
    if (previous && utterance[0]?.hasVoice) previous.text = previous.text.replace(/\.+$/, '');
    transcript.push(...linesOf(utterance, text));
  }
  return transcript;
}

function isSpeech(utterance: readonly Frame[]): boolean {
  const voiced = utterance.filter(({ hasVoice }) => hasVoice);
  const clear = voiced.filter(({ hasClearSpeech }) => hasClearSpeech);
  return clear.length > voiced.length * CLEAR_SHARE;
}

function withoutPadding(utterance: readonly Frame[]): readonly Frame[] {
  return utterance.length > 3 * PADDING ? utterance.slice(PADDING, -PADDING) : utterance;
}

function samplesOf(frames: readonly Frame[], margin: number): Float32Array {
  const samples = new Float32Array((margin + frames.length + margin) * FRAME_SAMPLES);
  frames.forEach((frame, index) => samples.set(frame.samples, (margin + index) * FRAME_SAMPLES));
  return samples;
}
