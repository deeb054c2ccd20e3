import { onClick, video } from './dom.js';
import { recall, remember } from './memory.js';

let areOn = recall('captions') === 'on';

export function showCaptionsChoice() {
  for (const track of video.textTracks) track.mode = areOn ? 'showing' : 'disabled';
  document.querySelector('[data-captions]')?.setAttribute('aria-pressed', areOn);
}

function choose(on) {
  areOn = on;
  remember('captions', on ? 'on' : 'off');
  showCaptionsChoice();
}

export function setUpCaptions() {
  onClick('[data-captions]', () => choose(!areOn));
  // The browser's own controls have a captions menu too.
  video.textTracks.addEventListener('change', () => {
    for (const track of video.textTracks) choose(track.mode === 'showing');
  });
}
