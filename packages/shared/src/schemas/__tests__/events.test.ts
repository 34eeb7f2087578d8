import { describe, expect, it } from 'vitest';
import { roomRequestSchema } from '../events';

const ID = '9b1deb4d-3b7d-4bad-9bdd-2b0d7b3dcb6d';

describe('roomRequestSchema', () => {
  it.each(['area:852664cbfffffff', 'city:852664cbfffffff', `question:${ID}`])(
    'accepts the public room %s',
    room_id => {
      expect(roomRequestSchema.parse({ room_id })).toEqual({ room_id });
    }
  );

  it.each([`user:${ID}`, 'session:abc'])(
    'rejects the private room %s',
    room_id => {
      expect(roomRequestSchema.safeParse({ room_id }).success).toBe(false);
    }
  );
});
