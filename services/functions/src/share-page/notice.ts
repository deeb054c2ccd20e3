import { html, type Markup } from './html';

const ICON_PATHS = {
  lock: 'M7 11h10a2 2 0 0 1 2 2v6a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2v-6a2 2 0 0 1 2-2ZM8 11V7a4 4 0 0 1 8 0v4M12 15v2',
  search: 'M10.5 4a6.5 6.5 0 1 0 0 13 6.5 6.5 0 0 0 0-13ZM15.5 15.5 20 20M8 10.5h5',
  alert: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18ZM12 8v4.5M12 16v.1',
  spinner: 'M12 3a9 9 0 1 0 9 9',
};

export interface Notice {
  icon: keyof typeof ICON_PATHS;
  heading: string;
  text: string;
}

/** A card that stands where the video would. */
export function noticeCard({ icon, heading, text }: Notice, action?: Markup): Markup {
  return html`<section class="card notice">
    <span class="tile ${icon}">
      <svg viewBox="0 0 24 24" aria-hidden="true"><path d="${ICON_PATHS[icon]}" /></svg>
    </span>
    <h2>${heading}</h2>
    <p>${text}</p>
    ${action}
  </section>`;
}
