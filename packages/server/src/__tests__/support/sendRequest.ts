// Sends a request described by a plain object, without validating its values.

import { requestAs } from './testServer';

function toText(value) {
  return typeof value === 'string'
    ? value.toWellFormed()
    : (JSON.stringify(value) ?? '');
}

/** An array repeats its key, and undefined omits it. */
function listTextEntries(values = {}) {
  return Object.entries(values)
    .filter(([, value]) => value !== undefined)
    .flatMap(([key, value]) => [value].flat().map(item => [key, toText(item)]));
}

/** `route` has the form "GET /posts/:postId". With `fields`, the body is multipart. */
export function sendRequest(user, route, { params, query, body, fields }) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_match, name) =>
    encodeURIComponent(toText(params[name]))
  );
  const queryString = new URLSearchParams(listTextEntries(query));
  const request = requestAs(user)[method.toLowerCase()](
    `${path}?${queryString}`
  );
  if (!fields) return request.type('json').send(JSON.stringify(body));

  for (const [key, text] of listTextEntries(fields)) request.field(key, text);
  return request.attach('photo', Buffer.from('photo bytes'), 'photo.jpg');
}
