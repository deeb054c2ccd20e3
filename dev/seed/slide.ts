export interface Slide {
  heading: string;
  caption: string;
  /** Bars to draw: a label and a share from 0 to 1 each. */
  bars: Record<string, number>;
}

export interface Deck {
  aspect: 'portrait' | 'landscape';
  /** The two ends of the background's gradient, and the colour of the bars. */
  colors: [from: string, to: string, accent: string];
}

const SIZES = { portrait: [540, 960], landscape: [960, 540] } as const;
const CHART = { width: 400, height: 130, baseline: 126 };

function text(words: string, x: number, y: number, style: string): string {
  return `<text x="${x}" y="${y}" ${style}>${words}</text>`;
}

function chart(bars: Slide['bars'], accent: string): string {
  const entries = Object.entries(bars);
  const slot = CHART.width / entries.length;
  const drawn = entries.map(([label, share], index) => {
    const middle = slot * (index + 0.5) - CHART.width / 2;
    const height = share * CHART.height;
    const fill = index === entries.length - 1 ? `fill="${accent}"` : 'opacity="0.4"';
    return `
      <rect x="${middle - slot * 0.32}" y="${CHART.baseline - height}" width="${slot * 0.64}"
        height="${height}" rx="10" ${fill}/>
      ${text(label, middle, CHART.baseline + 28, 'font-size="17" opacity="0.9"')}`;
  });
  return drawn.join('');
}

/** All of it stands in the middle square, so that a thumbnail of any shape shows it whole. */
export function slideSvg({ aspect, colors }: Deck, { heading, caption, bars }: Slide): string {
  const [width, height] = SIZES[aspect];
  const [from, to, accent] = colors;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <linearGradient id="ground" x2="1" y2="1">
        <stop stop-color="${from}"/><stop offset="1" stop-color="${to}"/>
      </linearGradient>
      <rect width="100%" height="100%" fill="url(#ground)"/>
      <circle cx="98%" cy="2%" r="210" fill="${accent}" opacity="0.16"/>
      <circle cx="2%" cy="100%" r="170" fill="white" opacity="0.08"/>
      <g transform="translate(${width / 2} ${height / 2})" fill="white" text-anchor="middle"
        font-family="Inter, Helvetica Neue, sans-serif">
        ${text(heading, 0, -136, 'font-size="52" font-weight="700" letter-spacing="-1"')}
        ${text(caption, 0, -90, 'font-size="23" opacity="0.85"')}
        <rect x="-225" y="-38" width="450" height="216" rx="26" opacity="0.12"/>
        ${chart(bars, accent)}
      </g>
    </svg>`;
}
