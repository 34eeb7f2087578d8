// Illustrations of food and drink.

import {
  drawShadow,
  drawTabletop,
  moveShape,
  repeatRadially,
  repeatShape,
} from './scenery';

function drawPlate(radius: number): string {
  return `<circle cx="10" cy="14" r="${radius}" opacity=".16"/><circle r="${radius}" fill="#FFFCF6"/>`;
}

export const PIZZA =
  drawTabletop('#8C5A3C') +
  moveShape(
    400,
    300,
    `
  ${drawPlate(268)}
  <circle r="240" fill="#E5A55A"/><circle r="208" fill="#D4482C"/><circle r="178" fill="#FBD982"/>
  ${repeatRadially(11, '<circle cy="158" r="42" fill="#FBD982"/><ellipse cx="30" cy="223" rx="15" ry="5" fill="#A8672F"/>')}
  ${repeatRadially(7, '<circle cx="44" cy="136" r="32" fill="#BE3526"/><circle cx="36" cy="128" r="5" fill="#E9806A"/><circle cx="55" cy="146" r="4" fill="#E9806A"/>')}
  ${repeatRadially(3, '<circle cx="20" cy="54" r="29" fill="#BE3526"/>')}
  ${repeatRadially(5, '<path d="M-34 72q-34 26-8 58q32-22 8-58Z" fill="#3F8F4A"/>')}
  ${repeatRadially(8, '<path d="M0 0V238" stroke="#8A4A1E" stroke-width="3" opacity=".35"/>')}`
  );

export const COFFEE =
  drawTabletop('#2F6F73') +
  moveShape(
    400,
    300,
    `
  ${drawPlate(236)}
  <circle cx="8" cy="12" r="170" opacity=".12"/>
  <path d="M140 50l84 32" stroke="#E2694A" stroke-width="50"/>
  <circle r="168" fill="#EE7B5B"/><circle r="148" fill="#7A4422"/><circle r="132" fill="#C08447"/>
  <path d="M0 92C-150 0-70-120 0-52C70-120 150 0 0 92Z" fill="#FFF3DF"/>
  <path d="M0 52C-84 0-40-62 0-18C40-62 84 0 0 52Z" fill="none" stroke="#D9A66C" stroke-width="7"/>`
  );

function drawDoughnut(glazeColor: string): string {
  return `
    <circle cx="5" cy="8" r="68" fill="none" stroke="#000" stroke-width="76" opacity=".1"/>
    <circle r="68" fill="none" stroke="#E3A863" stroke-width="78"/>
    <circle r="67" fill="none" stroke="${glazeColor}" stroke-width="58"/>
    ${repeatRadially(8, '<path d="M0 52l9 7" stroke="#FFF" stroke-width="6"/><path d="M24 78l11-5" stroke="#FFD84D" stroke-width="6"/>')}`;
}

export const DOUGHNUTS = `
  ${drawTabletop('#F6C9CF')}${moveShape(400, 300, drawPlate(270))}
  ${moveShape(400, 172, drawDoughnut('#F0709A'))}
  ${moveShape(288, 366, drawDoughnut('#6B3D26'))}
  ${moveShape(512, 366, drawDoughnut('#7CCBB5'))}`;

const TACO = `
  ${repeatShape(
    9,
    index => `
    <g transform="rotate(${index * 18 - 72})">
      <circle cy="-146" r="27" fill="${index % 2 ? '#8A4526' : '#5BAA4A'}"/>
      <rect x="12" y="-168" width="20" height="20" rx="5" fill="${index % 3 ? '#E5482F' : '#FFF6E0'}"/>
    </g>`
  )}
  <path d="M-150 0a150 142 0 0 1 300 0Z" fill="#F7C65B" stroke="#E9AC3C" stroke-width="8"/>
  <path d="M-80-40h1M-30-90h1M20-44h1M64-84h1M96-30h1" stroke="#D9962E" stroke-width="10"/>`;

export const TACOS = `
  ${drawTabletop('#2FA39A')}${drawShadow(506, 270)}
  <ellipse cx="400" cy="410" rx="320" ry="100" fill="#FFFCF6"/>
  ${moveShape(478, 360, TACO)}${moveShape(330, 440, TACO)}
  <path d="M530 420a54 48 0 0 0 108-14Z" fill="#CBE67A" stroke="#5BAA4A" stroke-width="9"/>`;
