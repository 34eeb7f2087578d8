// A shared post as a page, with the Open Graph tags of its link preview.

import {
  APP_URL_PREFIX,
  describePostEnding,
  describePostKind,
  describePostState,
  describeVoteCounts,
  getPostPath,
  listPostFacts,
  POST_KIND_DEFINITIONS,
  POST_STATE_DEFINITIONS,
  type Post,
  type PostUpdate,
} from '@hereabouts/shared';
import findTimeZone from '@photostructure/tz-lookup';
import { html, type SafeHtml } from '@remix-run/html-template';
import type { SharedPost } from '../services/posts/getSharedPost';
import {
  renderIcon,
  renderNotice,
  renderRow,
  renderSection,
  renderTile,
} from './fragments';
import type { Page } from './layout';

/** Formats in the time zone of `post`, because that of the reader is unknown. */
function createTimeFormat(post: Post): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', {
    timeZone: findTimeZone(post.display_lat, post.display_lng),
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
}

function renderHead(post: Post, origin: string): SafeHtml {
  const [photo] = post.photos;
  const properties = {
    site_name: 'Hereabouts',
    type: 'article',
    url: origin + getPostPath(post.id),
    title: post.title,
    description: [describePostState(post), describePostKind(post), post.body]
      .filter(Boolean)
      .join(' · '),
    ...(photo && {
      image: origin + photo.url,
      'image:width': photo.width,
      'image:height': photo.height,
    }),
  };

  return html`<meta name="robots" content="noindex" />
    <meta
      name="twitter:card"
      content="${photo ? 'summary_large_image' : 'summary'}"
    />
    ${Object.entries(properties).map(
      ([name, value]) => html`<meta property="og:${name}" content="${value}" />`
    )}`;
}

function renderPhotos({ photos }: Post): SafeHtml | null {
  if (photos.length === 0) return null;

  const links = photos.map(
    ({ url }, index) =>
      html`<a href="${url}">
        <img src="${url}" alt="Photo ${index + 1} of ${photos.length}" />
      </a>`
  );
  return html`<div class="photos">${links}</div>`;
}

function renderUserText(text: string): SafeHtml {
  return html`<p dir="auto"><span class="multiline">${text}</span></p>`;
}

function renderHeading(post: Post): SafeHtml {
  const { iconName, tone } = POST_STATE_DEFINITIONS[post.state];

  return html`<div class="tight">
    <div class="kind ${post.category}">
      ${renderTile(POST_KIND_DEFINITIONS[post.category].iconName, post.category)}
      ${describePostKind(post)}
      <span class="badge ${tone}">
        ${renderIcon(iconName)} ${describePostState(post)}
      </span>
    </div>
    <h1 dir="auto">${post.title}</h1>
    ${post.body && renderUserText(post.body)}
  </div>`;
}

function renderFacts(
  post: Post,
  timeFormat: Intl.DateTimeFormat
): SafeHtml | null {
  const facts = listPostFacts(post, date => timeFormat.format(date)).map(
    ({ label, value }) =>
      html`<div class="card">
        <dt>${label}</dt>
        <dd dir="auto">${value}</dd>
      </div>`
  );
  return facts.length > 0 ? html`<dl class="facts">${facts}</dl>` : null;
}

function renderDetails(
  { post, place }: SharedPost,
  timeFormat: Intl.DateTimeFormat
): SafeHtml {
  const trust = {
    iconName: 'users',
    title: describeVoteCounts(post),
    description: 'Only people nearby can confirm or dispute.',
  };
  const time = {
    iconName: 'clock',
    title: timeFormat.formatRange(
      new Date(post.starts_at),
      new Date(post.ends_at)
    ),
    description: 'Local time',
  };
  const location = {
    iconName: 'map-pin',
    title: place
      ? `Near ${[place.name, place.region].filter(Boolean).join(', ')}`
      : 'Outside town',
    description: html`<a href="/posts/${post.id}/map">
      Show the ${post.is_sensitive ? 'approximate area' : 'spot'} on Google Maps
    </a>`,
  };

  return renderSection(`Posted by @${post.author.handle}`, [
    renderRow(time, 'primary'),
    renderRow(location, 'primary'),
    renderRow(trust, POST_STATE_DEFINITIONS[post.state].tone),
  ]);
}

function renderUpdates(
  updates: PostUpdate[],
  timeFormat: Intl.DateTimeFormat
): SafeHtml | null {
  const rows = updates.map(
    ({ text, author, created_at }) =>
      html`<div>
        ${renderUserText(text)}
        <p class="caption">
          ${author && `@${author.handle} · `}${timeFormat.format(new Date(created_at))}
        </p>
      </div>`
  );
  return rows.length > 0 ? renderSection('Latest updates', rows) : null;
}

/** `origin` makes the Open Graph URLs absolute. */
export function renderPostPage(sharedPost: SharedPost, origin: string): Page {
  const { post, updates } = sharedPost;
  const timeFormat = createTimeFormat(post);
  const ending =
    post.state === 'expired'
      ? renderNotice('clock', 'primary', describePostEnding(post))
      : null;
  // A custom scheme, because a browser does not open a same-origin link in an app.
  const appUrl = APP_URL_PREFIX + getPostPath(post.id).slice(1);

  return {
    title: post.title,
    head: renderHead(post, origin),
    content: html`${[
        ending,
        renderPhotos(post),
        renderHeading(post),
        renderFacts(post, timeFormat),
        renderUpdates(updates, timeFormat),
        renderDetails(sharedPost, timeFormat),
      ]}
      <div class="bottom-bar">
        <a class="button primary" href="${appUrl}">Open in Hereabouts</a>
      </div>`,
  };
}
