// The HTML document around every page, and the headers that it is sent with.

import { hash } from 'node:crypto';
import {
  GUIDELINES,
  LIGHT_THEME,
  LOGO_PATHS,
  PRIVACY_POLICY,
} from '@hereabouts/shared';
import { html, type SafeHtml } from '@remix-run/html-template';
import type { Response } from 'express';
import { renderIntro, type Intro } from './fragments';
import { STYLESHEET } from './stylesheet';

export interface Page {
  title: string;
  /** Further elements of `<head>`. */
  head?: SafeHtml;
  content: SafeHtml;
}

// Allows no script and no request to another origin.
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "img-src 'self' data:",
  `style-src 'sha256-${hash('sha256', STYLESHEET, 'base64')}'`,
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

const { brand, white } = LIGHT_THEME.colors;
const LOGO_URL = `data:image/svg+xml;base64,${btoa(
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <rect width="100" height="100" rx="24" fill="${brand}"/>
    <path d="${LOGO_PATHS.pin}" fill="${white}"/>
    <path d="${LOGO_PATHS.check}" fill="none" stroke="${brand}" stroke-width="7" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`
)}`;

function renderDocument({ title, head, content }: Page): SafeHtml {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Hereabouts</title>
        ${head}
        <link rel="icon" href="${LOGO_URL}" />
        ${html.raw`<style>${STYLESHEET}</style>`}
      </head>
      <body>
        <header>
          <img src="${LOGO_URL}" width="32" height="32" alt="" /> Hereabouts
        </header>
        <main>${content}</main>
        <footer>
          <a href="/privacy">${PRIVACY_POLICY.title}</a>
          <a href="/guidelines">${GUIDELINES.title}</a>
          <a href="/delete-account">Delete account</a>
        </footer>
      </body>
    </html>`;
}

/** A page that consists of `intro`. */
export function renderMessagePage(intro: Intro): Page {
  return { title: intro.heading, content: renderIntro(intro) };
}

export function sendPage(response: Response, page: Page): void {
  response
    .set('Content-Security-Policy', CONTENT_SECURITY_POLICY)
    .send(String(renderDocument(page)));
}
