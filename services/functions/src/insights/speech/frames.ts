import { Vad } from 'sherpa-onnx-node';
import { voiceDetectorModel } from './models';

export const SAMPLE_RATE = 16_000;
export const FRAME_SAMPLES = 512;
export const FRAME_MS = (FRAME_SAMPLES * 1000) / SAMPLE_RATE;
/** A voice must last this long to count, so the detector reports its start this late. */
export const DETECTION_DELAY_MS = 250;

const FRAME_BYTES = FRAME_SAMPLES * Float32Array.BYTES_PER_ELEMENT;
const DETECTOR_BUFFER_SECONDS = 60;
/** Keeps digital silence from counting as infinitely quiet. */
const NOISE_FLOOR = 1e-9;

/** A few hundredths of a second of sound. */
export interface Frame {
  startMs: number;
  samples: Float32Array;
  decibels: number;
  /** It may hold a voice, even a soft one. */
  hasVoice: boolean;
  /** It surely holds speech, which a song or an instrument seldom passes for. */
  hasClearSpeech: boolean;
}

/** Cuts a stream of 32-bit mono samples into frames, and tells which of them hold a voice. */
export async function* framesOf(sound: AsyncIterable<Buffer>): AsyncGenerator<Frame> {
  const hearsVoice = voiceDetector(0.35);
  const hearsClearSpeech = voiceDetector(0.95);
  let unread = Buffer.alloc(0);
  let startMs = 0;
  for await (const chunk of sound) {
    unread = Buffer.concat([unread, chunk]);
    while (unread.length >= FRAME_BYTES) {
      const samples = new Float32Array(FRAME_SAMPLES);
      unread.copy(Buffer.from(samples.buffer));
      unread = unread.subarray(FRAME_BYTES);
      yield {
        startMs,
        samples,
        decibels: decibelsOf(samples),
        hasVoice: hearsVoice(samples),
        hasClearSpeech: hearsClearSpeech(samples),
      };
      startMs += FRAME_MS;
    }
  }
}

/** Takes frames in order, and says of each whether speech is at least as likely as `threshold`. */
function voiceDetector(threshold: number): (samples: Float32Array) => boolean {
  const sileroVad = {
    model: voiceDetectorModel(),
    threshold,
    minSpeechDuration: DETECTION_DELAY_MS / 1000,
    minSilenceDuration: 0.1,
    windowSize: FRAME_SAMPLES,
  };
  const detector = new Vad({ sampleRate: SAMPLE_RATE, sileroVad }, DETECTOR_BUFFER_SECONDS);
  return (samples) => {
    detector.acceptWaveform(samples);
    detector.clear();
    return detector.isDetected();
  };
}

function decibelsOf(samples: Float32Array): number {
  let energy = 0;
  for (const sample of samples) energy += sample * sample;
  return 10 * Math.log10(energy / samples.length + NOISE_FLOOR);
}
