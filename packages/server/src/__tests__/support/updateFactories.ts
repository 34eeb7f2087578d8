// Test data for updates, sightings and claims, named as in factories.ts.

import { randomUUID } from 'node:crypto';
import { CITY_CENTER, createPost, createUser } from './factories';
import { getTimestamp, requestAs } from './testServer';

/** 30 km from CITY_CENTER. */
export const SIGHTING_POSITION = { lat: 42.1712345, lng: -87.7898765 };

export function sendUpdate(
  writer,
  post,
  { position = CITY_CENTER, ...fields } = {}
) {
  return requestAs(writer)
    .post(`/posts/${post.id}/updates`)
    .send({ id: randomUUID(), text: 'Long line', ...position, ...fields });
}

export async function createUpdate(post, { writer = null, ...fields } = {}) {
  const response = await sendUpdate(
    writer ?? (await createUser()),
    post,
    fields
  ).expect(201);
  return response.body;
}

/** The sendUpdate options of a sighting. */
export function createSightingFields(sighting = {}) {
  return {
    position: null,
    text: 'Under the porch',
    sighting: {
      ...SIGHTING_POSITION,
      seen_at: getTimestamp(),
      contact_text: '312-555-0142',
      ...sighting,
    },
  };
}

/** The sendUpdate options of a claim. */
export function createClaimFields() {
  return {
    position: null,
    text: 'She has a chip',
    claim: { contact_text: '312-555-0142' },
  };
}

export function createPetPost(reportType, fields = {}) {
  return createPost({
    category: 'lost_pet',
    title: 'Beagle near Damen',
    details: { report_type: reportType },
    ...fields,
  });
}

export function fetchUpdates(viewer, post, query = {}) {
  return requestAs(viewer).get(`/posts/${post.id}/updates`).query(query);
}

export async function listUpdates(viewer, post) {
  const response = await fetchUpdates(viewer, post).expect(200);
  return response.body.updates;
}

export function sendUpdateDeletion(writer, update) {
  return requestAs(writer).delete(`/updates/${update.id}`);
}
