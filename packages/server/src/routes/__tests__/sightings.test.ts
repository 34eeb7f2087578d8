import { readdir } from 'node:fs/promises';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@hereabouts/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createPhoto,
  createPost,
  createUser,
  createUsers,
  listQueueItems,
  sendBlock,
  sendPost,
  sendPostDeletion,
  sendReport,
} from '../../__tests__/support/factories';
import {
  advanceClock,
  baseUrl,
  dependencies,
  getTimestamp,
  requestAs,
} from '../../__tests__/support/testServer';
import { connectSocket } from '../../__tests__/support/testSocket';
import {
  createClaimFields,
  createPetPost,
  createSightingFields,
  createUpdate,
  listUpdates,
  sendUpdate,
  sendUpdateDeletion,
  SIGHTING_POSITION,
} from '../../__tests__/support/updateFactories';
import { deleteUnattachedPhotos } from '../../services/photos/deletePhotos';

let author;
let writer;
let post;

beforeEach(async () => {
  [author, writer] = await createUsers(2);
});

describe.each([
  {
    type: 'sighting',
    reportTypes: ['lost', 'found'],
    createFields: createSightingFields,
    redactedText: 'Sighting reported',
    privateFields: {
      text: 'Under the porch',
      sighting: {
        ...SIGHTING_POSITION,
        seen_at: '2026-06-15T17:00:00.000Z',
        contact_text: '312-555-0142',
        photo: null,
      },
    },
  },
  {
    type: 'claim',
    reportTypes: ['found', 'lost'],
    createFields: createClaimFields,
    redactedText: 'Claim reported',
    privateFields: {
      text: 'She has a chip',
      claim: { contact_text: '312-555-0142' },
    },
  },
])(
  'a $type',
  ({
    type,
    reportTypes: [reportType, otherReportType],
    createFields,
    redactedText,
    privateFields,
  }) => {
    const createPrivateUpdate = () =>
      createUpdate(post, { writer, ...createFields() });
    const redactedUpdate = {
      id: expect.any(String),
      post_id: expect.any(String),
      type,
      author: null,
      text: redactedText,
      created_at: '2026-06-15T17:00:00.000Z',
    };

    beforeEach(async () => {
      post = await createPetPost(reportType, { author });
    });

    it.each([
      ['the author of the post', () => author],
      ['its writer', () => writer],
    ])('is complete for %s', async (_description, getViewer) => {
      await createPrivateUpdate();

      expect(await listUpdates(getViewer(), post)).toMatchObject([
        { ...privateFields, author: { id: writer.id } },
      ]);
    });

    it.each([
      ['a signed-out viewer', () => null],
      ['another member', () => createUser()],
      ['a moderator', () => createUser({ role: 'moderator' })],
    ])('is redacted for %s', async (_description, createViewer) => {
      await createPrivateUpdate();

      expect(await listUpdates(await createViewer(), post)).toEqual([
        redactedUpdate,
      ]);
    });

    it('is redacted in update:created, also for the author', async () => {
      const listener = await connectSocket(baseUrl, {
        user: author,
        roomIds: [post.room_id],
      });

      await createPrivateUpdate();

      expect(await listener.waitForEvent('update:created')).toEqual(
        redactedUpdate
      );
    });

    it('stays listed for a third user who blocks its writer', async () => {
      const viewer = await createUser();
      await createPrivateUpdate();

      await sendBlock(viewer, writer);

      expect(await listUpdates(viewer, post)).toEqual([redactedUpdate]);
    });

    it('is not listed for an author who blocks its writer', async () => {
      await createPrivateUpdate();

      await sendBlock(author, writer);

      expect(await listUpdates(author, post)).toEqual([]);
    });

    it('is complete in the moderation queue once reported', async () => {
      await sendReport(author, 'update', await createPrivateUpdate());

      expect(await listQueueItems()).toMatchObject([privateFields]);
    });

    it('is accepted without text', async () => {
      const update = await createUpdate(post, {
        ...createFields(),
        text: undefined,
      });

      expect(update).toMatchObject({ ...privateFields, text: redactedText });
    });

    it.each([
      [`a ${otherReportType} pet`, () => createPetPost(otherReportType)],
      ['a food truck', () => createPost()],
    ])(
      'is rejected on the post of %s',
      async (_description, createOtherPost) => {
        const response = await sendUpdate(
          writer,
          await createOtherPost(),
          createFields()
        );

        expect(Object.keys(response.body.error.fields)).toEqual([type]);
      }
    );
  }
);

describe('the seen_at of a sighting', () => {
  const sendSighting = async seenAt =>
    sendUpdate(
      writer,
      await createPetPost('lost'),
      createSightingFields({ seen_at: seenAt })
    );

  it('is clamped to the server time when 2 minutes ahead', async () => {
    const response = await sendSighting(getTimestamp(2 * MINUTE_MS));

    expect(response.body.sighting.seen_at).toBe('2026-06-15T17:00:00.000Z');
  });

  it('is rejected when 1 hour ahead', async () => {
    const response = await sendSighting(getTimestamp(HOUR_MS));

    expect(response.body.error.fields).toEqual({
      'sighting.seen_at': 'Choose a time in the past',
    });
  });
});

describe('the photo of a sighting', () => {
  async function sendSightingWithPhoto(category = 'lost_pet') {
    post = await createPetPost('lost', { author });
    const photo = await createPhoto(writer, { category });
    return sendUpdate(
      writer,
      post,
      createSightingFields({ photo_id: photo.id })
    );
  }

  it('is rejected without a face check', async () => {
    const response = await sendSightingWithPhoto('food_truck');

    expect(response.body.error.code).toBe('photo_requires_face_blur');
  });

  it('loads from its signed URL only', async () => {
    const { photo } = (await sendSightingWithPhoto()).body.sighting;

    expect((await requestAs().get(photo.url)).status).toBe(200);
    expect((await requestAs().get(`/photos/${photo.id}/image`)).status).toBe(
      404
    );
  });

  it('is kept by deleteUnattachedPhotos', async () => {
    await sendSightingWithPhoto();
    advanceClock(2 * DAY_MS);

    await deleteUnattachedPhotos(dependencies);

    const [{ sighting }] = await listUpdates(author, post);
    expect((await requestAs().get(sighting.photo.url)).status).toBe(200);
  });

  it('cannot also be attached to a post', async () => {
    const { photo } = (await sendSightingWithPhoto()).body.sighting;

    const response = await sendPost(writer, { photo_ids: [photo.id] });

    expect(response.body.error.code).toBe('photo_not_passed');
  });

  it.each([
    ['sighting', update => sendUpdateDeletion(writer, update)],
    ['post', () => sendPostDeletion(author, post)],
  ])('is deleted with the %s', async (_description, sendDeletion) => {
    const { body: update } = await sendSightingWithPhoto();

    await sendDeletion(update).expect(204);

    expect(await readdir(dependencies.photoStorage.directory)).toEqual([]);
  });
});
