import { setUpCaptions, showCaptionsChoice } from './captions.js';
import { copyWith, main, onClick, video } from './dom.js';
import { setUpInsights } from './insights.js';
import { recall, remember } from './memory.js';
import { followRecording, setUpRenewal } from './updates.js';

function countView() {
  if (!recall('viewerId'))
    remember('viewerId', crypto.getRandomValues(new Uint32Array(4)).join('-'));
  const body = new URLSearchParams({ viewerId: recall('viewerId') ?? '' });
  navigator.sendBeacon(`${main.dataset.path}/view`, body);
}

/** Applies what only the browser knows: the viewer's time zone and their choice of captions. */
function personalize() {
  const day = document.querySelector('.facts time');
  day.textContent = new Date(day.dateTime).toLocaleDateString('en', { dateStyle: 'medium' });
  if (video) showCaptionsChoice();
}

personalize();
main.addEventListener('update', personalize);
onClick('[data-copy-link]', (button) => copyWith(button, button.dataset.copyLink));
followRecording();

if (video) {
  setUpCaptions();
  setUpInsights();
  setUpRenewal();
  if (video.paused) video.addEventListener('playing', countView, { once: true });
  else countView();
} else if (document.querySelector('.stage img')) {
  countView();
}
