import { captionCues, type TranscriptLine } from '@showfinch/contracts';

export function toWebVtt(transcript: readonly TranscriptLine[]): string {
  const cues = captionCues(transcript).map(
    ({ startMs, endMs, text }) =>
      `${timestamp(startMs)} --> ${timestamp(endMs)}\n${escaped(text)}\n`,
  );
  return ['WEBVTT\n', ...cues].join('\n');
}

/** `hh:mm:ss.mmm` */
function timestamp(ms: number): string {
  return new Date(ms).toISOString().slice(11, -1);
}

/** Cue text is markup, and an unescaped `-->` in it would start a new cue. */
function escaped(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}
