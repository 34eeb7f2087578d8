import { createSocket } from '../socket';

const API_URL = 'https://api.example.org';

it('sends the token as a bearer header on the handshake', () => {
  const socket = createSocket(API_URL, 'token');

  expect(socket.io.opts.extraHeaders).toEqual({
    Authorization: 'Bearer token',
  });
});

it("does not reuse the previous session's header when signed out", () => {
  createSocket(API_URL, 'token');

  expect(createSocket(API_URL, null).io.opts.extraHeaders).toEqual({});
});

it('returns a socket that is not yet connecting', () => {
  expect(createSocket(API_URL, null).active).toBe(false);
});
