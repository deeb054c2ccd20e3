import { copyWith, onClick, video } from './dom.js';

function showTab({ value }) {
  for (const panel of document.querySelectorAll('#insights section')) {
    panel.hidden = panel.getAttribute('aria-label') !== value;
  }
  markCurrentMoment();
}

function playFrom({ dataset }) {
  video.currentTime = dataset.startMs / 1000;
  video.play();
}

function copyTranscript(button) {
  const lines = [...button.parentElement.querySelectorAll('[data-start-ms]')];
  copyWith(button, lines.map((line) => line.textContent.trim()).join('\n'));
}

function markCurrentMoment() {
  const list = document.querySelector('section:not([hidden]) > .moments');
  if (!list) return;
  const nowMs = Math.round(video.currentTime * 1000);
  const current = [...list.children].findLast(({ dataset }) => dataset.startMs <= nowMs);
  const marked = list.querySelector('[aria-current]');
  if (current === marked) return;
  marked?.removeAttribute('aria-current');
  current?.setAttribute('aria-current', 'true');
  // Someone who has scrolled away from the marked line is reading elsewhere.
  if (current && (!marked || isInView(marked, list))) {
    list.scrollTop = current.offsetTop - list.clientHeight / 3;
  }
}

function isInView({ offsetTop, offsetHeight }, { scrollTop, clientHeight }) {
  return offsetTop + offsetHeight > scrollTop && offsetTop < scrollTop + clientHeight;
}

export function setUpInsights() {
  onClick('input[name="tab"]', showTab);
  onClick('[data-start-ms]', playFrom);
  onClick('[data-copy-transcript]', copyTranscript);
  video.addEventListener('timeupdate', markCurrentMoment);
}
