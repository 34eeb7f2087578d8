// POST /photos: outcomes, repeats, limits and faults.

import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, rm, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  createPhoto,
  createPost,
  createUser,
  sendPhoto,
  sendPost,
} from '../../__tests__/support/factories';
import {
  dependencies,
  logLines,
  requestAs,
  selectRows,
} from '../../__tests__/support/testServer';
import { createGpsJpeg } from '../../services/photos/checker/__tests__/support/images';
import { createModelPhotoChecker } from '../../services/photos/checker/modelPhotoChecker';

const { directory } = dependencies.photoStorage;

function spyOnChecker() {
  return vi.spyOn(dependencies.photoChecker, 'checkPhoto');
}

function stubExplicitScore(explicitScore) {
  spyOnChecker().mockResolvedValue({
    status: 'processed',
    image: Buffer.from('processed image'),
    thumbnail: Buffer.from('processed thumbnail'),
    width: 800,
    height: 600,
    explicitScore,
  });
}

async function downloadFile(url) {
  const response = await requestAs().get(url).expect(200);
  return response.body;
}

describe('outcomes', () => {
  it(
    'publishes a photo without its GPS position, through the real models',
    { timeout: 180_000 },
    async () => {
      const checker = createModelPhotoChecker();
      onTestFinished(checker.close);
      spyOnChecker().mockImplementation(checker.checkPhoto);
      const author = await createUser();
      const { id } = await createPhoto(author, {
        bytes: await createGpsJpeg(),
      });

      const post = await createPost({ author, photo_ids: [id] });

      const metadata = await sharp(
        await downloadFile(post.photos[0].url)
      ).metadata();
      expect(metadata.format).toBe('jpeg');
      expect(metadata.exif).toBeUndefined();
    }
  );

  it('serves the processed files and their size', async () => {
    stubExplicitScore(0);
    const author = await createUser();
    const { id } = await createPhoto(author);

    const [photo] = (await createPost({ author, photo_ids: [id] })).photos;

    expect(photo).toMatchObject({ id, width: 800, height: 600 });
    expect(String(await downloadFile(photo.url))).toBe('processed image');
    expect(String(await downloadFile(photo.thumbnail_url))).toBe(
      'processed thumbnail'
    );
  });

  it.each([
    ['safety', true],
    ['lost_pet', true],
    ['garage_sale', false],
  ])(
    'checks a %s photo with shouldBlurFaces %s',
    async (category, shouldBlurFaces) => {
      const checkPhoto = spyOnChecker();

      await createPhoto(await createUser(), { category });

      expect(checkPhoto.mock.lastCall[1]).toEqual({ shouldBlurFaces });
    }
  );

  it("returns the checker's reason for an invalid file", async () => {
    spyOnChecker().mockResolvedValue({
      status: 'rejected',
      reason: 'not_jpeg',
    });

    const photo = await createPhoto(await createUser());

    expect(photo).toMatchObject({
      check_status: 'rejected',
      reject_reason: 'not_jpeg',
      url: null,
    });
  });

  it('rejects a score of 0.85 and stores no file', async () => {
    stubExplicitScore(0.85);

    const photo = await createPhoto(await createUser());

    expect(photo.reject_reason).toBe('explicit_content');
    expect(existsSync(directory)).toBe(false);
  });

  it.each([
    [0.49, []],
    [0.5, ['explicit_photo']],
    [0.84, ['explicit_photo']],
  ])(
    'publishes a score of %d with the auto-flags %j',
    async (score, reasons) => {
      stubExplicitScore(score);
      const author = await createUser();
      const { id } = await createPhoto(author);

      const post = await createPost({ author, photo_ids: [id] });

      expect(post.state).toBe('unverified');
      expect((await selectRows('reports')).map(row => row.reason)).toEqual(
        reasons
      );
    }
  );
});

describe('repeats', () => {
  it.each(['photo.jpg', 'reject.jpg'])(
    'returns the stored outcome of %s without another check',
    async fileName => {
      const owner = await createUser();
      const photo = await createPhoto(owner, { fileName });
      const checkPhoto = spyOnChecker();

      expect(await createPhoto(owner, { id: photo.id })).toEqual(photo);
      expect(checkPhoto).not.toHaveBeenCalled();
    }
  );

  it('stores concurrent uploads with one id once', async () => {
    const owner = await createUser();
    const id = randomUUID();
    const savePhoto = vi.spyOn(dependencies.photoStorage, 'savePhoto');

    const photos = await Promise.all(
      Array.from({ length: 5 }, () => createPhoto(owner, { id }))
    );

    expect(photos).toMatchObject(Array(5).fill({ id, check_status: 'passed' }));
    expect(savePhoto).toHaveBeenCalledOnce();
  });

  it("rejects the id of another user's photo", async () => {
    const { id } = await createPhoto(await createUser());

    const response = await sendPhoto(await createUser(), { id }).expect(409);

    expect(response.body.error.code).toBe('id_conflict');
  });
});

describe('limits', () => {
  it('requires a signed-in user', async () => {
    const response = await sendPhoto(null);

    expect(response.status).toBe(401);
  });

  it('rejects the 121st photo of an hour but not a repeat of the 120th', async () => {
    const owner = await createUser();
    for (let count = 0; count < 119; count++) {
      await dependencies.rateLimiter.consume('photo', owner.id);
    }
    const { id } = await createPhoto(owner);

    expect((await sendPhoto(owner)).status).toBe(429);
    expect((await sendPhoto(owner, { id })).status).toBe(201);
  });
});

describe('malformed requests', () => {
  const file = Buffer.from('photo bytes');
  const unterminatedBody =
    '--x\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nbytes';

  it.each([
    ['a JSON body', request => request.send({ category: 'deal' })],
    ['no file', request => request.field('category', 'deal')],
    [
      'a file in another field',
      request => request.attach('image', file, 'a.jpg'),
    ],
    [
      'two files',
      request =>
        request.attach('photo', file, 'a.jpg').attach('photo', file, 'b.jpg'),
    ],
    [
      'no boundary',
      request => request.type('multipart/form-data').send('bytes'),
    ],
    [
      'no closing boundary',
      request =>
        request.type('multipart/form-data; boundary=x').send(unterminatedBody),
    ],
  ])(
    'returns an error for the photo field if the request has %s',
    async (_, addBody) => {
      const request = requestAs(await createUser()).post('/photos');

      const response = await addBody(request).expect(400);

      expect(Object.keys(response.body.error.fields)).toEqual(['photo']);
    }
  );

  it.each(['category', 'id'])(
    'returns a field error for an invalid %s',
    async field => {
      const response = await sendPhoto(await createUser(), {
        [field]: 'invalid',
      }).expect(400);

      expect(Object.keys(response.body.error.fields)).toEqual([field]);
    }
  );
});

describe('faults', () => {
  it('does not pass a photo if checkPhoto rejects', async () => {
    spyOnChecker().mockRejectedValueOnce(new Error('Inference failed'));
    const owner = await createUser();
    const id = randomUUID();
    await sendPhoto(owner, { id }).expect(503);

    const response = await sendPost(owner, { photo_ids: [id] });

    expect(response.body.error.code).toBe('photo_not_passed');
    expect(existsSync(directory)).toBe(false);
  });

  it('logs the error message and omits it from the response', async () => {
    spyOnChecker().mockRejectedValueOnce(new Error('Inference failed'));

    const response = await sendPhoto(await createUser());

    expect(logLines.join('')).toContain('Inference failed');
    expect(response.text).not.toContain('Inference failed');
  });

  it('responds with 503 while the directory is unwritable, then accepts the retry', async () => {
    const owner = await createUser();
    const id = randomUUID();
    // Unlike permission bits, a file at `directory` also fails the writes of root.
    await writeFile(directory, '');
    await sendPhoto(owner, { id }).expect(503);
    await rm(directory);

    const photo = await createPhoto(owner, { id });

    expect(photo.check_status).toBe('passed');
    expect(await readdir(directory)).toHaveLength(2);
  });
});
