import { formatClock, type InsightsContent, type OpenedRecording } from '@showfinch/contracts';
import { html, type Markup } from './html';

interface Tab {
  name: string;
  content: Markup;
}

export function insightsPanel({ insightsState, insights }: OpenedRecording): Markup {
  if (insightsState === 'pending') return note('Preparing the transcript…');
  if (insightsState === 'failed') return note('Transcript unavailable');
  if (!insights) return note('No speech was found in this recording.');

  const tabs = tabsOf(insights);
  return html`<aside id="insights" class="card insights">
    <div class="segments" role="radiogroup" aria-label="About this recording">
      ${tabs.map(
        ({ name }, index) =>
          html`<label>
            <input type="radio" name="tab" value="${name}" ${index === 0 && 'checked'} />${name}
          </label>`,
      )}
    </div>
    ${tabs.map(
      ({ name, content }, index) =>
        html`<section aria-label="${name}" ${index > 0 && 'hidden'}>${content}</section>`,
    )}
  </aside>`;
}

function note(text: string): Markup {
  return html`<p id="insights" class="note">${text}</p>`;
}

function tabsOf({ summary, chapters, transcript }: InsightsContent): Tab[] {
  const tabs: Tab[] = [];
  if (summary) tabs.push({ name: 'Summary', content: html`<p dir="auto">${summary}</p>` });
  if (chapters.length > 0) {
    const rows = chapters.map(({ startMs, title }) => moment(startMs, title));
    tabs.push({ name: 'Chapters', content: html`<div class="moments chapters">${rows}</div>` });
  }
  const lines = transcript.map(({ startMs, text }) => moment(startMs, text));
  const content = html`<div class="moments">${lines}</div>
    <button class="button" data-copy-transcript>Copy transcript</button>`;
  return [...tabs, { name: 'Transcript', content }];
}

function moment(startMs: number, text: string): Markup {
  return html`<button data-start-ms="${startMs}">
    <time>${formatClock(startMs)}</time> <span dir="auto">${text}</span>
  </button>`;
}
