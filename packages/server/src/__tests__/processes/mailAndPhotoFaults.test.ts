import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { createDeployment, sendPhoto } from '../support/deployment';
import { getPreloadOption } from '../support/serverProcess';

const EMAIL = 'resident@example.org';

function requestCode(server) {
  return server.requestAs().post('/auth/codes').send({ email: EMAIL });
}

describe('an SMTP outage', () => {
  it('causes a 503 response, and allows sign-in after it ends', async () => {
    const { smtp, startServer } = await createDeployment();
    const server = await startServer();

    smtp.startOutage();
    await requestCode(server).expect(503);
    smtp.endOutage();
    await requestCode(server).expect(204);
    const [, code] = /code is (\d{6})/.exec(smtp.mails[0]);
    const response = await server
      .requestAs()
      .post('/auth/sessions')
      .send({ email: EMAIL, code });

    expect(response.status).toBe(200);
  });

  it('is logged without the address', async () => {
    const { smtp, startServer } = await createDeployment();
    const server = await startServer();

    smtp.startOutage();
    await requestCode(server).expect(503);
    await server.waitForLog('Sending a sign-in mail failed');

    expect(server.output.stdout).not.toContain(EMAIL);
  });

  it('does not count against the code limit of an address', async () => {
    const { smtp, startServer } = await createDeployment();
    const server = await startServer();

    smtp.startOutage();
    for (let index = 0; index < 5; index++)
      await requestCode(server).expect(503);
    smtp.endOutage();

    expect((await requestCode(server)).status).toBe(204);
  });
});

// These tests load the real models.
describe('a photo upload', { timeout: 180_000 }, () => {
  it('responds with 503 until the photo directory is writable again', async () => {
    const { database, photoDirectory, startServer } = await createDeployment();
    const server = await startServer();
    const owner = await database.createUser();
    const id = randomUUID();

    // Root ignores permissions, so a file replaces the directory.
    await rm(photoDirectory, { recursive: true });
    await writeFile(photoDirectory, '');
    const failure = await sendPhoto(server, owner, { id });
    await rm(photoDirectory);
    await mkdir(photoDirectory);
    const retry = await sendPhoto(server, owner, { id }).expect(201);

    expect(failure.body.error.code).toBe('service_unavailable');
    await server.requestAs().get(retry.body.url).expect(200);
    expect(await database.countRows('photos')).toBe(1);
  });

  it('responds with 503 when the photo worker crashes, and passes on a retry', async () => {
    const { database, startServer } = await createDeployment();
    const server = await startServer({
      NODE_OPTIONS: getPreloadOption('crashFirstWorker.js'),
    });
    const owner = await database.createUser();
    const id = randomUUID();

    const failure = await sendPhoto(server, owner, { id });
    const retry = await sendPhoto(server, owner, { id });

    expect(failure.body.error.code).toBe('service_unavailable');
    expect(retry.body.check_status).toBe('passed');
    expect(await database.countRows('photos')).toBe(1);
  });
});
