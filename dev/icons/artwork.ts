// The app's mark, a hexagonal pin with a check, as SVG for each kind of icon.

const BLUE = '#0B62E0';
const PIN_PATH = 'M50 14 L78 28 L78 60 L50 88 L22 60 L22 28 Z';
const CHECK_PATH = 'M37 46 L46 55 L63 38';

/** The check is transparent, because Android uses only the alpha channel of some icons. */
function drawMark(scale: number, background = ''): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="1024" height="1024">
    <mask id="check">
      <rect width="100" height="100" fill="white"/>
      <path d="${CHECK_PATH}" fill="none" stroke="black" stroke-width="7" stroke-linecap="round" stroke-linejoin="round"/>
    </mask>
    ${background}
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <path d="${PIN_PATH}" fill="white" mask="url(#check)"/>
    </g>
  </svg>`;
}

function drawBackground(cornerRadius: number): string {
  return `<rect width="100" height="100" rx="${cornerRadius}" fill="${BLUE}"/>`;
}

export const SQUARE_ICON = drawMark(1, drawBackground(0));
export const ROUNDED_ICON = drawMark(1, drawBackground(22));
/** Fits the central circle of 66 dp in 108 dp that no launcher crops. */
export const ADAPTIVE_FOREGROUND = drawMark(0.6);
export const NOTIFICATION_ICON = drawMark(1.2);
