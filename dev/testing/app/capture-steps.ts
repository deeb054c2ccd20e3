import type { OpenedRecording, Recording } from '@showfinch/contracts';
import { recordings, type Doc } from '@showfinch/functions/src/core/collections';
import { ffmpeg, mediaInput } from '@showfinch/functions/src/media/ffmpeg';
import { listParts } from '@showfinch/functions/src/uploads/parts';
import { readFile } from 'node:fs/promises';
import type { ChosenFile } from '../../stand-ins/capture/pickers';
import { call } from '../api';
import { makeFootage } from '../capture-setting';
import { localServer } from '../server';
import { aUser } from '../users';
import { makeVideo, readCounters, type VideoOptions } from '../video';
import { waitFor } from '../wait-for';
import { aPhone, type Phone } from './phone';

export async function aCreatorsPhone(): Promise<Phone> {
  return aPhone(await aUser(localServer()));
}

/** Chooses what the phone's recorders film. */
export function film(phone: Phone, options: VideoOptions): void {
  phone.ports.studio.footageOf = () => makeFootage(options);
}

/** Keeps every part in flight until the phone's clock has advanced by this much. */
export function holdTransfers({ ports: { files, clock } }: Phone, ms: number): void {
  const put = files.put.bind(files);
  const released = new Promise<void>((resolve) => clock.after(ms, resolve));
  files.put = (path, url) => released.then(() => put(path, url));
}

export async function openRecorder(phone: Phone, mode: 'Screen' | 'Camera'): Promise<void> {
  await phone.tap('New recording');
  await phone.tap(/Your screen or camera/);
  await phone.tap(mode);
}

/** Taps Start, lets the take run for this long, and gives its recording's id. */
export async function recordFor(phone: Phone, seconds: number): Promise<string> {
  const { liveIndicator, clock } = phone.ports;
  await phone.tap('Start');
  const take = await waitFor(
    () => liveIndicator.shown?.phase === 'recording' && liveIndicator.shown,
  );
  await clock.advance(seconds * 1000);
  return take.recordingId;
}

export async function aVideoFile(name: string): Promise<ChosenFile> {
  return { name, bytes: new Uint8Array(await readFile(await makeVideo())) };
}

export async function importFrom(
  phone: Phone,
  source: 'Files' | 'Photo library',
  files: ChosenFile[],
): Promise<void> {
  phone.ports.pickers.offer(files);
  await phone.tap('New recording');
  await phone.tap(/^Import/);
  await phone.tap(new RegExp(`^${source}`));
}

/** Waits until the server has the recording, and until that passes the test if one is given. */
export function awaitRecording(
  id: string,
  passes: (recording: Doc<Recording>) => boolean = () => true,
): Promise<Doc<Recording>> {
  const read = async (): Promise<Doc<Recording> | null> => {
    const recording = (await recordings(localServer().db).doc(id).get()).data();
    return recording && passes(recording) ? recording : null;
  };
  return waitFor(read, { what: `recording ${id} to pass ${passes}` });
}

export async function storedPartsReach(id: string, count: number): Promise<void> {
  await waitFor(async () => (await listParts(localServer().objects, id)).length === count);
}

interface Played extends OpenedRecording {
  frames: number[];
  hasSound: boolean;
}

/** What a stranger gets from the recording's link once the whole take has its master. */
export async function playedOnLink(id: string): Promise<Played> {
  const { shareSlug } = await awaitRecording(id, (it) => it.masterReady && !it.partial);
  const opened = await call('openRecording', { shareSlug });
  const url = opened.playbackUrl ?? '';
  const streams = await ffmpeg([mediaInput(url), '-c', 'copy', '-f', 'streamhash', '-']);
  return { ...opened, frames: await readCounters(url), hasSound: String(streams).includes(',a,') };
}
