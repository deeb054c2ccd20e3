import type { TranscriptLine } from '@showfinch/contracts';

/** The texts as lines that follow each other from 0:00, each as long as `lineMs`. */
export function aTranscript(texts: readonly string[], lineMs = 4000): TranscriptLine[] {
  return texts.map((text, index) => ({
    startMs: index * lineMs,
    endMs: (index + 1) * lineMs,
    text,
  }));
}
