// The requests of a sign-in. `ip` is the client address that the server sees.

import { extractCode } from '@hereabouts/dev/standIns/extractCode';
import { requestAs, sentMails } from './testServer';

export const EMAIL = 'resident@example.org';
const DEFAULT_IP = '192.0.2.1';

export function sendCodeRequest({ email = EMAIL, ip = DEFAULT_IP } = {}) {
  return requestAs()
    .post('/auth/codes')
    .set('X-Forwarded-For', ip)
    .send({ email });
}

export async function requestCode(client = {}) {
  await sendCodeRequest(client).expect(204);
  return extractCode(sentMails.at(-1));
}

export async function requestCodes(count, client = {}) {
  for (let index = 0; index < count; index++) await sendCodeRequest(client);
}

export function sendCode(code, { email = EMAIL, ip = DEFAULT_IP } = {}) {
  return requestAs()
    .post('/auth/sessions')
    .set('X-Forwarded-For', ip)
    .send({ email, code });
}

export async function signIn(email = EMAIL) {
  return sendCode(await requestCode({ email }), { email });
}

export function createWrongCode(correctCode) {
  return correctCode === '000000' ? '000001' : '000000';
}

export function sendWrongCodes(correctCode, count, client = {}) {
  return Promise.all(
    Array.from({ length: count }, () =>
      sendCode(createWrongCode(correctCode), client).expect(400)
    )
  );
}
