import { main, onClick, video } from './dom.js';

/** A URL that fails this soon after its renewal has not expired: something else is wrong. */
const MIN_RENEWAL_GAP_MS = 5000;

const playbackError = document.querySelector('.playback-error');
let renewedAt = -Infinity;
/** The viewer's last choice. A browser pauses a failed video by itself. */
let wantsToPlay = false;

/** A refusal is an answer too. Only a server that is down throws. */
async function load(path) {
  const response = await fetch(main.dataset.path + path);
  if (response.status >= 500) throw new Error(`The server answered ${response.status}`);
  return response.text();
}

/** Brings the page up to date. A video that is playing keeps its place. */
async function update({ renewUrl }) {
  const fresh = new DOMParser().parseFromString(await load(location.search), 'text/html');
  const freshVideo = fresh.querySelector('video');
  if (!video || !freshVideo) return location.reload();

  const { dataset } = fresh.querySelector('main');
  if (renewUrl || dataset.version !== main.dataset.version) switchSource(freshVideo);
  Object.assign(main.dataset, dataset);
  video.replaceChildren(...freshVideo.children);
  for (const id of ['details', 'insights']) {
    document.getElementById(id).replaceWith(fresh.getElementById(id));
  }
  main.dispatchEvent(new Event('update'));
}

function switchSource({ src, poster }) {
  const { currentTime, playbackRate } = video;
  playbackError.hidden = true;
  video.defaultPlaybackRate = playbackRate;
  video.autoplay = wantsToPlay;
  video.poster = poster;
  video.src = src;
  video.currentTime = currentTime;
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
