import { randomUUID } from 'node:crypto';
import { CATEGORIES, HOUR_MS } from '@hereabouts/shared';
import { describe, expect, it } from 'vitest';
import {
  createPhoto,
  createPost,
  createReports,
  createUser,
  createVotes,
  sendAccountDeletion,
  sendPostClose,
} from '../../__tests__/support/factories';
import {
  advanceClock,
  baseUrl,
  getTimestamp,
  requestAs,
} from '../../__tests__/support/testServer';
import { createUpdate } from '../../__tests__/support/updateFactories';

const LOST_PET = {
  category: 'lost_pet',
  details: { species: 'dog', contact_text: '555-0142' },
  position: { lat: 41.90123, lng: -87.67123 },
};

function fetchPage(post, viewer = null) {
  return requestAs(viewer).get(`/p/${post.id}`);
}

/** Resolves with the page's HTML, with consecutive whitespace collapsed to one space. */
async function fetchHtml(post, viewer = null) {
  const response = await fetchPage(post, viewer).expect(200);
  return response.text.replace(/\s+/g, ' ');
}

describe('GET /p/:id', () => {
  it.each(CATEGORIES)('shows the title of a %s post', async category => {
    const page = await fetchHtml(await createPost({ category }));

    expect(page).toContain('<h1 dir="auto">Tacos on Damen</h1>');
  });

  it('shows a detail with its label', async () => {
    const page = await fetchHtml(await createPost(LOST_PET));

    expect(page).toContain('<dt>Species</dt> <dd dir="auto">Dog</dd>');
  });

  it('shows times in the time zone of the post', async () => {
    const post = await createPost({ position: { lat: 35.68, lng: 139.76 } });

    expect(await fetchHtml(post)).toContain('Tue, Jun 16, 2:00 – 5:00 AM');
  });

  it('shows Verified after 3 confirmations', async () => {
    const post = await createPost();
    await createVotes(post, 'confirm', 3);

    expect(await fetchHtml(post)).toMatch(
      /Verified <\/span>.*3 confirmed, 0 disputed/
    );
  });

  it('shows "This post has ended." for an expired post', async () => {
    const post = await createPost();
    advanceClock(3 * HOUR_MS);

    expect(await fetchHtml(post)).toContain('This post has ended.');
  });

  it('shows close_reason and omits contact_text, also for the author', async () => {
    const author = await createUser();
    const post = await createPost({ author, ...LOST_PET });
    await sendPostClose(author, post, 'reunited');

    const page = await fetchHtml(post, author);

    expect(page).toContain('Closed by the author: Reunited');
    expect(page).not.toContain('555-0142');
  });

  it('shows a public update', async () => {
    const author = await createUser();
    const post = await createPost({ author });
    await createUpdate(post, { writer: author, text: 'Out of al pastor' });

    expect(await fetchHtml(post)).toContain('Out of al pastor');
  });

  it('redacts a sighting', async () => {
    const post = await createPost(LOST_PET);
    await createUpdate(post, {
      writer: await createUser({ handle: 'finder' }),
      position: null,
      text: 'In my yard',
      sighting: { ...LOST_PET.position, seen_at: getTimestamp() },
    });

    const page = await fetchHtml(post);

    expect(page).toContain('Sighting reported');
    expect(page).not.toMatch(/In my yard|finder/);
  });

  it('has an absolute og:image, noindex and a link to the app', async () => {
    const author = await createUser();
    const photo = await createPhoto(author);
    const post = await createPost({ author, photo_ids: [photo.id] });

    const page = await fetchHtml(post);

    expect(page).toContain(
      `<meta property="og:image" content="${baseUrl}/photos/${photo.id}/image" />`
    );
    expect(page).toContain('<meta name="robots" content="noindex" />');
    expect(page).toContain(`href="hereabouts://p/${post.id}"`);
  });

  it('escapes markup in the title, body and details', async () => {
    const text = '"><b>bold</b>';
    const post = await createPost({
      title: text,
      body: text,
      details: { cuisine: text },
    });

    const page = await fetchHtml(post);

    expect(page).toContain('&quot;&gt;&lt;b&gt;bold');
    expect(page).not.toContain('<b>');
  });

  it('sets a Content-Security-Policy without scripts or other origins', async () => {
    const response = await fetchPage(await createPost());

    expect(response.get('Content-Security-Policy')).toMatch(
      /^default-src 'none'; img-src 'self' data:; style-src 'sha256-/
    );
  });
});

describe('the 404 page', () => {
  const NOT_FOUND = { status: 404, type: 'text/html' };

  it.each([randomUUID(), 'truncated', '%zz'])(
    'is returned for an unknown id (%#)',
    async id => {
      expect(await fetchPage({ id })).toMatchObject(NOT_FOUND);
    }
  );

  it('is returned for a hidden post, also to its author', async () => {
    const author = await createUser();
    const post = await createPost({ author });
    await createReports('post', post, 3);

    expect(await fetchPage(post, author)).toMatchObject(NOT_FOUND);
  });

  it('is returned for the post of a deleted account', async () => {
    const author = await createUser();
    const post = await createPost({ author });
    await sendAccountDeletion(author);

    expect(await fetchPage(post)).toMatchObject(NOT_FOUND);
  });
});

it('redirects /posts/:id/map of a sensitive post to its display position', async () => {
  const post = await createPost(LOST_PET);

  const response = await requestAs().get(`/posts/${post.id}/map`).expect(302);

  expect(new URL(response.get('Location')).searchParams.get('query')).toBe(
    `${post.display_lat.toFixed(5)},${post.display_lng.toFixed(5)}`
  );
});
