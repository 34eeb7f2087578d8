// Illustrations of pets.

import { drawShadow, moveShape } from './scenery';

/** Draws `half` and its mirror image about the canvas's vertical axis. */
function mirrorShape(half: string): string {
  return moveShape(400, 0, `${half}<g transform="scale(-1 1)">${half}</g>`);
}

export function drawDog(coatColor: string, earColor: string): string {
  return `
    ${drawShadow(548, 170)}
    <path d="M500 500q90-10 84-110" fill="none" stroke="${earColor}" stroke-width="28"/>
    ${mirrorShape(`
      <ellipse cx="88" cy="492" rx="54" ry="56" fill="${earColor}"/>
      <path d="M-1 300H66Q112 420 84 540H-1Z" fill="${coatColor}"/>
      <path d="M-1 330H40Q56 430-1 490Z" fill="#FFFAF2"/>
      <path d="M46 450v80h12" fill="none" stroke="#FFFAF2" stroke-width="42"/>
      <path d="M70 344L0 398M0 398L84 414" stroke="#168A5A" stroke-width="20"/>
      <path d="M-1 104Q112 104 108 230Q104 330-1 334Z" fill="${coatColor}"/>
      <path d="M66 120Q160 112 170 260Q164 326 120 304Q92 230 66 120Z" fill="${earColor}"/>
      <path d="M-1 106H10Q12 210 52 250Q86 326-1 334Z" fill="#FFFAF2"/>
      <circle cx="50" cy="206" r="15" fill="#2A1D18"/><circle cx="46" cy="200" r="5" fill="#FFF"/>
      <path d="M-1 296H19V322Q17 342-1 342Z" fill="#F0808C"/>
      <path d="M0 268v14q18 24 42 2" fill="none" stroke="#2A1D18" stroke-width="6"/>`)}
    <ellipse cx="400" cy="256" rx="25" ry="17" fill="#2A1D18"/>
    <circle cx="400" cy="402" r="14" fill="#FFD35C"/>`;
}

export function drawCat(coatColor: string, stripeColor: string): string {
  return `
    ${drawShadow(546, 160)}
    <path d="M480 524q130 0 96-130q-8-40 24-52" fill="none" stroke="${stripeColor}" stroke-width="32"/>
    ${mirrorShape(`
      <path d="M-1 300H60Q150 470 100 542H-1Z" fill="${coatColor}"/>
      <path d="M-1 330H40Q58 420-1 476Z" fill="#FFFAF2"/>
      <ellipse cx="38" cy="532" rx="32" ry="18" fill="#FFFAF2"/>
      <path d="M30 150L112 84L118 220Z" fill="${coatColor}"/>
      <path d="M62 152L100 116L104 190Z" fill="#F5AFB0"/>
      <path d="M-1 136Q126 136 128 250Q120 340-1 340Z" fill="${coatColor}"/>
      <path d="M0 144v44M30 150l-4 28M100 420l-26 8M110 462l-28 4" stroke="${stripeColor}" stroke-width="11"/>
      <ellipse cx="22" cy="292" rx="34" ry="27" fill="#FFFAF2"/>
      <circle cx="54" cy="234" r="23" fill="#C5E06A"/><ellipse cx="54" cy="234" rx="9" ry="18" fill="#20202A"/>
      <path d="M60 286l96-14M60 300l92 14" stroke="#FFF" stroke-width="3"/>`)}
    <path d="M385 268h30l-15 19Z" fill="#E9798A"/>`;
}

export const BUDGIE = `
  <path d="M90 470Q400 420 720 452" fill="none" stroke="#8A6248" stroke-width="24"/>
  <path d="M340 390L250 570L392 420Z" fill="#27589E"/>
  <ellipse cx="400" cy="310" rx="92" ry="128" fill="#4DB2EC" transform="rotate(14 400 310)"/>
  <circle cx="432" cy="176" r="76" fill="#FFFDF4"/>
  <path d="M372 216Q440 320 296 440Q276 290 372 216Z" fill="#E9EFF6"/>
  <path d="M338 274q20 16 44 6M318 314q26 18 58 6M308 356q20 14 46 6" fill="none" stroke="#3B4660" stroke-width="8"/>
  <path d="M494 166q40 16 2 60q-20-30-2-60Z" fill="#F5B73D"/>
  <circle cx="456" cy="162" r="10" fill="#20202A"/><circle cx="452" cy="216" r="11" fill="#5A5FD0"/>
  <path d="M392 430v22M420 424v26" stroke="#E99A8C" stroke-width="11"/>`;
