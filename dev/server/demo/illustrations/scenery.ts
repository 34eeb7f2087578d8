// Backgrounds and helpers for the demo illustrations. An illustration is SVG
// markup on an 800 × 600 canvas, with its subject in the central square.

export function repeatShape(
  count: number,
  drawShape: (index: number) => string
): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

/** Repeats `shape` at equal angles around the origin. */
export function repeatRadially(count: number, shape: string): string {
  return repeatShape(
    count,
    index => `<g transform="rotate(${(360 * index) / count})">${shape}</g>`
  );
}

export function moveShape(x: number, y: number, shape: string): string {
  return `<g transform="translate(${x} ${y})">${shape}</g>`;
}

export function drawShadow(y: number, radius: number): string {
  return `<ellipse cx="400" cy="${y}" rx="${radius}" ry="16" opacity=".14"/>`;
}

function drawSky(topColor: string, horizonColor: string): string {
  return `
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${topColor}"/><stop offset=".75" stop-color="${horizonColor}"/>
    </linearGradient>
    <rect width="800" height="600" fill="url(#sky)"/>`;
}

const TREE = `
  <rect x="-9" y="-110" width="18" height="110" fill="#8A6248"/>
  <circle cx="-42" cy="-128" r="52" fill="#4E9F6B"/>
  <circle cx="44" cy="-132" r="54" fill="#3F8F5F"/>
  <circle cy="-182" r="62" fill="#62B27A"/>`;

const HOUSE_COLORS = ['#E3B5A0', '#EAD8BE', '#CFC6C9', '#DDA48F', '#E9CFAE'];

const HOUSES = HOUSE_COLORS.map((color, index) => {
  const windows = repeatShape(6, pane =>
    moveShape(
      26 + (pane % 2) * 66,
      40 + Math.floor(pane / 2) * 90,
      '<rect width="36" height="56" rx="5" fill="#FFF8EC"/>'
    )
  );
  return moveShape(
    index * 161,
    90 + ((index * 2) % 3) * 32,
    `<rect width="155" height="380" fill="${color}"/><rect width="155" height="14" opacity=".12"/>${windows}`
  );
}).join('');

export const STREET = `
  ${drawSky('#A9D6F5', '#FDF0DC')}${HOUSES}
  <rect y="440" width="800" height="40" fill="#DAD5CE"/>
  <rect y="476" width="800" height="124" fill="#737887"/>
  <path d="M0 566H800" stroke="#F6E7B4" stroke-width="7" stroke-dasharray="64 48"/>
  ${moveShape(44, 452, TREE)}${moveShape(764, 452, TREE)}`;

export const PARK = `
  ${drawSky('#A5D8F3', '#F4F8E4')}
  <circle cx="630" cy="96" r="46" fill="#FFE9A3"/>
  <path d="M110 112h120M150 86h50" stroke="#FFF" stroke-width="40"/>
  <path d="M0 390Q200 320 420 380T800 360V600H0Z" fill="#A9D68F"/>
  ${moveShape(92, 420, TREE)}${moveShape(716, 430, TREE)}
  <path d="M0 470Q300 410 800 470V600H0Z" fill="#86C478"/>`;

export const DUSK = `
  ${drawSky('#2B2D6B', '#E98A7B')}
  <path d="M0 470V330h70v-60h60v90h60V230h56v140h90v-70h70v50h90V190h22v-40h20v40h22v170h60v-80h80v60h100v130Z" fill="#3A3570" opacity=".6"/>
  <rect y="460" width="800" height="140" fill="#232250"/>
  <path d="M0 40Q400 160 800 40" fill="none" stroke="#1B1A40" stroke-width="3"/>
  ${repeatShape(11, index =>
    moveShape(
      index * 80,
      50 + 2.4 * index * (10 - index),
      '<circle r="22" fill="#FFE08A" opacity=".25"/><circle r="9" fill="#FFE9A8"/>'
    )
  )}`;

export function drawTabletop(color: string): string {
  return `
    <rect width="800" height="600" fill="${color}"/>
    <path d="M0 110H800M0 240H800M0 370H800M0 500H800" stroke="#000" stroke-width="3" opacity=".08"/>`;
}

/** A striped awning of `stripeCount` 40-unit stripes, from the origin. */
export function drawAwning(stripeCount: number, color: string): string {
  return repeatShape(
    stripeCount,
    index =>
      `<path d="M${index * 40} 0h40v36a20 20 0 0 1-40 0Z" fill="${index % 2 ? '#FFF8EC' : color}"/>`
  );
}
