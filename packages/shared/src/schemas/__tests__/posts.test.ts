import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createPostRequestSchema } from '../posts';

function parseRequest(fields = {}) {
  return createPostRequestSchema.safeParse({
    id: randomUUID(),
    category: 'food_truck',
    title: 'Tacos',
    lat: 0,
    lng: 0,
    ...fields,
  });
}

describe('createPostRequestSchema', () => {
  it('sets defaults for the optional fields', () => {
    expect(parseRequest().data).toMatchObject({
      body: '',
      details: {},
      is_sensitive: false,
      photo_ids: [],
    });
  });

  it('drops fields that only the server sets', () => {
    expect(parseRequest({ state: 'verified' }).data).not.toHaveProperty(
      'state'
    );
  });

  it('rejects an unknown category', () => {
    expect(parseRequest({ category: 'weather' }).error.issues[0].path).toEqual([
      'category',
    ]);
  });

  it('drops a repeated photo id', () => {
    const photoId = randomUUID();

    expect(
      parseRequest({ photo_ids: [photoId, photoId] }).data.photo_ids
    ).toEqual([photoId]);
  });

  it('rejects a fifth photo', () => {
    const result = parseRequest({
      photo_ids: Array.from({ length: 5 }, () => randomUUID()),
    });

    expect(result.error.issues[0].message).toBe('Add at most 4 photos');
  });
});

describe('details', () => {
  it('rejects a field of another category', () => {
    const result = parseRequest({ details: { pet_name: 'Biscuit' } });

    expect(result.error.issues[0].path).toEqual(['details']);
  });

  it('rejects text of more than 60 characters', () => {
    const result = parseRequest({ details: { cuisine: 'a'.repeat(61) } });

    expect(result.error.issues[0].path).toEqual(['details', 'cuisine']);
  });

  it('omits blank text', () => {
    const result = parseRequest({
      details: { vendor_name: ' ', cuisine: 'Thai' },
    });

    expect(result.data.details).toEqual({ cuisine: 'Thai' });
  });

  it('omits an empty list', () => {
    const result = parseRequest({
      category: 'garage_sale',
      details: { item_types: [] },
    });

    expect(result.data.details).toEqual({});
  });

  it('preserves the value false', () => {
    const details = { is_wheelchair_accessible: false };

    expect(parseRequest({ category: 'event', details }).data.details).toEqual(
      details
    );
  });

  it('drops repeated list items', () => {
    const result = parseRequest({
      category: 'garage_sale',
      details: { item_types: ['books', 'tools', 'books'] },
    });

    expect(result.data.details.item_types).toEqual(['books', 'tools']);
  });
});
