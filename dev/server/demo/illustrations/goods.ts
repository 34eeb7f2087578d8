// Illustrations of things for sale.

import {
  drawShadow,
  drawTabletop,
  moveShape,
  PARK,
  repeatRadially,
  repeatShape,
  STREET,
} from './scenery';

const GOODS_COLORS = [
  '#E2694A',
  '#2F6F73',
  '#F2B93F',
  '#5A5FD0',
  '#E58FA8',
  '#4E9F6B',
  '#33405E',
];

export const ARMCHAIR = `
  ${PARK}${drawShadow(530, 230)}
  <path d="M590 220V522M556 524h68" stroke="#4A3A35" stroke-width="10"/>
  <path d="M556 130h68l30 96H526Z" fill="#FFF3D0"/>
  <path d="M260 470l-14 54M460 470l14 54" stroke="#6B3D26" stroke-width="16"/>
  <rect x="236" y="200" width="248" height="240" rx="56" fill="#E8A22E"/>
  <path d="M304 272h1M360 272h1M416 272h1M332 322h1M388 322h1" stroke="#B97814" stroke-width="12"/>
  <path d="M222 356v96H498V356" fill="none" stroke="#D48C1C" stroke-width="60"/>
  <rect x="254" y="376" width="212" height="60" rx="22" fill="#F6BD4F"/>
  <path d="M470 370l34-8 30 50-40 22-28-48Z" fill="#FFF"/>`;

export const BOOKS = `
  ${drawTabletop('#F3E4CC')}
  ${GOODS_COLORS.map((color, index) => {
    const height = 260 + ((index * 3) % 4) * 28;
    return moveShape(
      156 + index * 70,
      480 - height,
      `
      <rect width="66" height="${height}" rx="7" fill="${color}"/>
      <path d="M12 30h42M12 44h42M33 96v96" stroke="#FFF8EC" stroke-width="7"/>`
    );
  }).join('')}
  <rect x="100" y="480" width="600" height="28" rx="8" fill="#8C5A3C"/>`;

export const RECORDS = `
  ${drawTabletop('#F2B93F')}
  ${moveShape(
    490,
    300,
    `
    <circle r="184" fill="#20202A"/>
    ${repeatShape(5, index => `<circle r="${86 + index * 20}" fill="none" stroke="#454555" stroke-width="2"/>`)}
    <circle r="62" fill="#E2694A"/><circle r="7" fill="#FFF8EC"/>`
  )}
  <rect x="110" y="108" width="350" height="384" rx="8" fill="#27589E"/>
  <circle cx="285" cy="280" r="112" fill="#F7A58B"/>
  <path d="M150 306H420M150 342H420M150 376H420" stroke="#27589E" stroke-width="15"/>
  <path d="M150 448h130" stroke="#FFF8EC" stroke-width="12"/>`;

function drawFlower(x: number, y: number, color: string): string {
  const petals = repeatRadially(
    9,
    `<ellipse cy="38" rx="17" ry="30" fill="${color}"/>`
  );
  return `
    <path d="M400 440Q400 ${y + 90} ${x} ${y}" fill="none" stroke="#3F8F5F" stroke-width="9"/>
    ${moveShape(x, y, `${petals}<circle r="21" fill="#6B3D26"/>`)}`;
}

export const FLOWERS = `
  ${drawTabletop('#D9ECE4')}${drawShadow(552, 130)}
  ${drawFlower(400, 120, '#F2B93F')}${drawFlower(270, 180, '#F0709A')}${drawFlower(530, 180, '#E2694A')}
  ${drawFlower(334, 280, '#FFF')}${drawFlower(470, 284, '#A58BE8')}
  <path d="M346 384H454Q510 500 456 550H344Q290 500 346 384Z" fill="#27589E"/>
  <path d="M332 470H468" stroke="#FFF8EC" stroke-width="12" stroke-dasharray="0 27"/>`;

export const BICYCLE = `
  ${STREET}${drawShadow(536, 260)}
  ${repeatShape(2, index =>
    moveShape(
      246 + index * 308,
      430,
      `
    ${repeatRadially(14, '<path d="M0 0V96" stroke="#FFF" stroke-width="2"/>')}
    <circle r="98" fill="none" stroke="#2A2B35" stroke-width="14"/>`
    )
  )}
  <path d="M246 430L336 290H510L386 430ZM386 430L324 256M554 430L496 240" fill="none" stroke="#0E8C94" stroke-width="15"/>
  <path d="M296 250h60M496 240l-8-22h56q26 20-4 40" fill="none" stroke="#4A2A1C" stroke-width="15"/>
  <circle cx="386" cy="430" r="22" fill="#2A2B35"/>`;
