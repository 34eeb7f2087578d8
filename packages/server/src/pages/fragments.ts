// HTML fragments that mirror the app's common components.

import type { Category, Tone } from '@hereabouts/shared';
import { icons as lucide } from '@iconify-json/lucide';
import { html, type SafeHtml } from '@remix-run/html-template';

export interface Intro {
  iconName: string;
  heading: string;
  summary: string;
}

interface Row {
  iconName: string;
  title: string;
  description: string | SafeHtml;
}

/** `iconName` is the name of any Lucide icon. */
export function renderIcon(iconName: string): SafeHtml {
  const icon = lucide.icons[lucide.aliases?.[iconName]?.parent ?? iconName];
  if (!icon) throw new Error(`Lucide has no icon named ${iconName}`);
  return html.raw`<svg viewBox="0 0 24 24" aria-hidden="true">${icon.body}</svg>`;
}

export function renderTile(iconName: string, tone: Tone | Category): SafeHtml {
  return html`<span class="tile ${tone}">${renderIcon(iconName)}</span>`;
}

export function renderIntro({ iconName, heading, summary }: Intro): SafeHtml {
  return html`<div class="intro">
    ${renderTile(iconName, 'primary')}
    <h1>${heading}</h1>
    <p>${summary}</p>
  </div>`;
}

export function renderRow(
  { iconName, title, description }: Row,
  tone: Tone
): SafeHtml {
  return html`<div class="row">
    ${renderTile(iconName, tone)}
    <div>
      <h3>${title}</h3>
      <p class="caption">${description}</p>
    </div>
  </div>`;
}

export function renderSection(title: string, rows: SafeHtml[]): SafeHtml {
  return html`<section>
    <h2>${title}</h2>
    <div class="card stack">${rows}</div>
  </section>`;
}

export function renderNotice(
  iconName: string,
  tone: Tone,
  message: string
): SafeHtml {
  return html`<p class="notice ${tone}">${renderIcon(iconName)} ${message}</p>`;
}
