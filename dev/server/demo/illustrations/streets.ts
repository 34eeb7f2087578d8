// Illustrations of trucks, stalls, roadworks and events.

import {
  drawAwning,
  drawShadow,
  DUSK,
  moveShape,
  PARK,
  repeatShape,
  STREET,
} from './scenery';

const WHEEL = '<circle r="46" fill="#2A2B35"/><circle r="20" fill="#E4E4EA"/>';

export function drawFoodTruck(bodyColor: string, trimColor: string): string {
  return `
    ${STREET}${drawShadow(530, 270)}
    <path d="M170 210H530q26 0 40 26l56 116q34 10 34 44v88H140V240q0-30 30-30Z" fill="${bodyColor}"/>
    <rect x="140" y="424" width="520" height="20" fill="#FFF8EC"/>
    <path d="M506 250h38l50 104h-88Z" fill="#D5EEFA"/>
    <rect x="192" y="270" width="256" height="116" fill="#3A2E35"/>
    <path d="M284 386a36 34 0 0 1 72 0Z" fill="#FFF"/><circle cx="320" cy="334" r="22" fill="#D99A6C"/>
    <path d="M400 380v-22" stroke="#E5482F" stroke-width="14"/><path d="M422 380v-22" stroke="#FFD35C" stroke-width="14"/>
    <rect x="178" y="384" width="284" height="14" rx="7" fill="${trimColor}"/>
    ${moveShape(180, 242, drawAwning(7, trimColor))}
    <rect x="240" y="160" width="160" height="50" rx="14" fill="${trimColor}"/>
    <path d="M272 185h96" stroke="#FFF8EC" stroke-width="14" stroke-dasharray="0 24"/>
    <circle cx="642" cy="398" r="12" fill="#FFE9A3"/>
    ${moveShape(244, 484, WHEEL)}${moveShape(556, 484, WHEEL)}`;
}

const PRODUCE_CRATES = ['#E5482F', '#F6A830', '#6DB54E', '#8B4FA8']
  .map((color, crateIndex) => {
    const produce = repeatShape(
      5,
      index =>
        `<circle cx="${16 + index * 14}" cy="${index % 2 ? -24 : -4}" r="16" fill="${color}" stroke="#0002" stroke-width="2"/>`
    );
    return moveShape(
      212 + crateIndex * 96,
      376,
      `${produce}<rect width="88" height="44" rx="4" fill="#D9A866"/>`
    );
  })
  .join('');

export function drawMarketStall(color: string): string {
  return `
    ${PARK}${drawShadow(534, 250)}
    <path d="M198 200V530M602 200V530" stroke="#8A6248" stroke-width="14"/>
    <path d="M250 110H550L620 190H180Z" fill="${color}"/>
    ${moveShape(180, 188, drawAwning(11, color))}${PRODUCE_CRATES}
    <rect x="184" y="418" width="432" height="96" rx="8" fill="#FFF8EC"/>
    ${repeatShape(8, index => `<path d="M${192 + index * 52} 430h50l-25 40Z" fill="${index % 2 ? '#F6C445' : color}"/>`)}`;
}

const CONE = `
  <path d="M-11-140h22L48 0H-48Z" fill="#F8732A"/>
  <path d="M-22-98h44l9 34h-62Z" fill="#FFF"/>
  <rect x="-62" y="-6" width="124" height="16" rx="6" fill="#D6561A"/>`;

export const ROADWORKS = `
  ${STREET}${drawShadow(520, 220)}
  <path d="M270 250V514M530 250V514" stroke="#4A4E5C" stroke-width="16"/>
  ${repeatShape(2, row =>
    moveShape(
      220,
      280 + row * 90,
      `
    <rect width="360" height="60" rx="6" fill="#FFF"/>
    ${repeatShape(4, index => `<path d="M${10 + index * 88} 60l36-60h42l-36 60Z" fill="#F8732A"/>`)}`
    )
  )}
  ${repeatShape(2, index => moveShape(270 + index * 260, 238, '<circle r="44" fill="#FFD35C" opacity=".45"/><circle r="25" fill="#FFB81F"/>'))}
  ${moveShape(190, 556, CONE)}${moveShape(610, 556, CONE)}`;

export const FLOODED_STREET = `
  ${STREET}
  <path d="M400 300V520" stroke="#4A4E5C" stroke-width="14"/>
  <path d="M400 110L530 240L400 370L270 240Z" fill="#FFCB2E" stroke="#2A2B35" stroke-width="9"/>
  <path d="M340 222q15-18 30 0t30 0t30 0t30 0M340 260q15-18 30 0t30 0t30 0t30 0" fill="none" stroke="#2A2B35" stroke-width="11"/>
  <path d="M0 456q50-22 100 0${'t100 0'.repeat(7)}V600H0Z" fill="#6FB1DE" opacity=".9"/>
  <path d="M0 524q50 22 100 0${'t100 0'.repeat(7)}V600H0Z" fill="#4B94CB"/>`;

const AUDIENCE = repeatShape(10, index =>
  moveShape(
    30 + index * 84,
    524 + (index % 3) * 12,
    '<circle r="25" fill="#12112E"/><ellipse cy="74" rx="48" ry="52" fill="#12112E"/>'
  )
);

export const CONCERT = `
  ${DUSK}<path d="M360 0h80L610 480H190Z" fill="#FFE9A8" opacity=".2"/>
  <g transform="translate(380 370) rotate(22)">
    <circle cy="22" r="92" fill="#F2A444"/><circle cy="-74" r="68" fill="#F2A444"/>
    <circle cy="-44" r="29" fill="#4A2A1C"/>
    <path d="M0-84V-250M-26 44h52" stroke="#6B3D26" stroke-width="22"/>
    <rect x="-20" y="-292" width="40" height="54" rx="9" fill="#F2A444"/>
    <path d="M-6 44V-270M0 44V-270M6 44V-270" stroke="#FFF3DF" stroke-width="1.5"/>
  </g>${AUDIENCE}`;

export const OUTDOOR_CINEMA = `
  ${DUSK}<path d="M210 400v80M590 400v80" stroke="#12112E" stroke-width="14"/>
  <rect x="170" y="150" width="460" height="270" rx="10" fill="#FFE2B0" stroke="#FFF" stroke-width="12"/>
  <circle cx="480" cy="240" r="44" fill="#F8734A"/>
  <path d="M176 414L310 230L410 360L480 300L624 414Z" fill="#3E7F8C"/>${AUDIENCE}`;
