import { main, onClick, video } from './dom.js';

/** A URL that fails this soon after its renewal has not expired: something else is wrong. */
const MIN_RENEWAL_GAP_MS = 5000;

const playbackError = document.querySelector('.playback-error');
let renewedAt = -Infinity;
/** The viewer's last choice. A browser pauses a failed video by itself. */
let wantsToPlay = false;

/** A refusal is an answer too. Only a server that is down throws. */
async function load(path, options) {
  const response = await fetch(main.dataset.path + path, options);
  if (response.status >= 500) throw new Error(`The server answered ${response.status}`);
  return response.text();
}

/** Brings the page up to date. A video that is playing keeps its place. */
async function update({ renewUrl }) {
  const fresh = new DOMParser().parseFromString(await load(location.search), 'text/html');
  const freshVideo = fresh.querySelector('video');
  if (!video || !freshVideo) return location.reload();

  const { dataset } = fresh.querySelector('main');
  if (dataset.version !== main.dataset.version) switchSource(freshVideo, await placeInNewVersion());
  else if (renewUrl) switchSource(freshVideo, video.currentTime);
  Object.assign(main.dataset, dataset);
  video.replaceChildren(...freshVideo.children);
  for (const id of ['details', 'insights']) {
    document.getElementById(id).replaceWith(fresh.getElementById(id));
  }
  main.dispatchEvent(new Event('update'));
}

/** An edit moves the picture on screen to another time. Someone yet to start stays at the start. */
async function placeInNewVersion() {
  if (video.currentTime === 0) return 0;
  const keptRanges = JSON.parse(main.dataset.keptRanges);
  const body = JSON.stringify({ keptRanges, atMs: video.currentTime * 1000 });
  const headers = { 'Content-Type': 'application/json' };
  return JSON.parse(await load('/moment', { method: 'POST', headers, body })) / 1000;
}

function switchSource({ src, poster }, seconds) {
  playbackError.hidden = true;
  video.defaultPlaybackRate = video.playbackRate;
  video.autoplay = wantsToPlay;
  video.poster = poster;
  video.src = src;
  video.currentTime = seconds;
}

function showPlaybackError() {
  playbackError.hidden = false;
}

function renewUrl() {
  renewedAt = performance.now();
  update({ renewUrl: true }).catch(showPlaybackError);
}

async function updateIfChanged() {
  if (document.hidden) return;
  if ((await load('/revision')) !== main.dataset.revision) await update({ renewUrl: false });
}

export function followRecording() {
  // When one look fails, as it does offline, the next is the retry.
  const look = () => updateIfChanged().then(followRecording, followRecording);
  setTimeout(look, main.dataset.pollSeconds * 1000);
}

export function setUpRenewal() {
  const recover = () =>
    performance.now() - renewedAt > MIN_RENEWAL_GAP_MS ? renewUrl() : showPlaybackError();
  video.addEventListener('play', () => (wantsToPlay = true));
  video.addEventListener('pause', () => (wantsToPlay = video.error !== null));
  video.addEventListener('error', recover);
  if (video.error) recover();
  onClick('[data-retry]', renewUrl);
}
