export const main = document.querySelector('main');

/** Null while the recording is not ready, and for a photo. */
export const video = document.querySelector('video');

/** Listens on the document, so that it also hears parts of the page that arrive later. */
export function onClick(selector, handle) {
  document.addEventListener('click', ({ target }) => {
    const clicked = target.closest(selector);
    if (clicked) handle(clicked);
  });
}

export async function copyWith(button, text) {
  button.dataset.label ??= button.textContent;
  try {
    await navigator.clipboard.writeText(text);
    button.textContent = 'Copied';
  } catch {
    button.textContent = 'Could not copy';
  }
  setTimeout(() => (button.textContent = button.dataset.label), 2000);
}
