import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@hereabouts/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  CITY_CENTER,
  createUser,
  offsetNorth,
  sendAccountDeletion,
  sendBlock,
  sendPersonFollow,
  sendPlaceFollow,
  sendTopicFollow,
} from '../../__tests__/support/factories';
import { advanceClock, requestAs } from '../../__tests__/support/testServer';

let user;

beforeEach(async () => {
  user = await createUser();
});

async function listFollows() {
  const response = await requestAs(user).get('/follows').expect(200);
  return response.body.follows;
}

describe('listing follows', () => {
  it('lists topics, places and people, oldest first', async () => {
    const person = await createUser({ handle: 'maple' });
    await sendTopicFollow(user, 'deal');
    advanceClock(MINUTE_MS);
    await sendPlaceFollow(user);
    advanceClock(MINUTE_MS);
    await sendPersonFollow(user, person);

    expect(await listFollows()).toMatchObject([
      { target_type: 'topic', topic: 'deal' },
      {
        target_type: 'place',
        place_name: 'Home',
        place_lat: 41.908,
        place_lng: -87.677,
        place_radius_m: 1_000,
      },
      { target_type: 'person', person_id: person.id, person_handle: 'maple' },
    ]);
  });

  it('omits the follows of other users', async () => {
    await sendPlaceFollow(await createUser()).expect(201);

    expect(await listFollows()).toEqual([]);
  });

  it('omits a person who has requested deletion', async () => {
    const person = await createUser();
    await sendPersonFollow(user, person).expect(201);

    await sendAccountDeletion(person);

    expect(await listFollows()).toEqual([]);
  });
});

describe('following a place', () => {
  it('stores two places with the same place_name', async () => {
    await sendPlaceFollow(user);
    await sendPlaceFollow(user, { position: offsetNorth(CITY_CENTER, 500) });

    expect(await listFollows()).toHaveLength(2);
  });

  it('returns the stored follow for the same place', async () => {
    const position = offsetNorth(CITY_CENTER, 500);
    const first = await sendPlaceFollow(user, { position }).expect(201);

    const repeat = await sendPlaceFollow(user, { position });

    expect(repeat.body).toEqual(first.body);
  });

  it.each([99, 10_001, 500.5])(
    'rejects a radius of %d m',
    async place_radius_m => {
      const response = await sendPlaceFollow(user, { place_radius_m });

      expect(Object.keys(response.body.error.fields)).toEqual([
        'place_radius_m',
      ]);
    }
  );
});

describe('following a person', () => {
  it("rejects the caller's own id", async () => {
    const response = await sendPersonFollow(user, user);

    expect(response.body.error.fields).toEqual({
      person_id: 'You can’t follow yourself',
    });
  });

  it('rejects an unknown id', async () => {
    const response = await sendPersonFollow(user, { id: randomUUID() });

    expect(response.body.error.code).toBe('not_found');
  });

  it('rejects a blocked user', async () => {
    const person = await createUser();
    await sendBlock(user, person);

    expect((await sendPersonFollow(user, person)).body.error.code).toBe(
      'not_found'
    );
  });
});

describe('unfollowing', () => {
  it('deletes only the given follow', async () => {
    const { body: follow } = await sendTopicFollow(user, 'deal');
    await sendTopicFollow(user, 'event');

    await requestAs(user).delete(`/follows/${follow.id}`);

    expect(await listFollows()).toMatchObject([{ topic: 'event' }]);
  });

  it('does not delete the follow of another user', async () => {
    const { body: follow } = await sendTopicFollow(user);

    await requestAs(await createUser()).delete(`/follows/${follow.id}`);

    expect(await listFollows()).toEqual([follow]);
  });
});

describe('following by person_handle', () => {
  function sendHandleFollow(person_handle) {
    return requestAs(user)
      .post('/follows')
      .send({ target_type: 'person', person_handle });
  }

  it.each(['Taco_Truck', 'taco_truck', ' @TACO_TRUCK '])(
    'follows Taco_Truck for %j',
    async handle => {
      const person = await createUser({ handle: 'Taco_Truck' });

      const response = await sendHandleFollow(handle).expect(201);

      expect(response.body).toMatchObject({
        person_id: person.id,
        person_handle: 'Taco_Truck',
      });
    }
  );

  it('returns 404 for a prefix of a handle', async () => {
    await createUser({ handle: 'Taco_Truck' });

    expect((await sendHandleFollow('Taco')).status).toBe(404);
  });

  it('returns the same error for a frozen account as for an unknown handle', async () => {
    const unknownResponse = await sendHandleFollow('Taco_Truck').expect(404);
    await sendAccountDeletion(await createUser({ handle: 'Taco_Truck' }));

    const response = await sendHandleFollow('Taco_Truck');

    expect(response.body).toEqual(unknownResponse.body);
  });

  it('rejects the user’s own handle', async () => {
    const response = await sendHandleFollow(user.handle);

    expect(response.body.error.fields).toEqual({
      person_handle: 'You can’t follow yourself',
    });
  });

  it('rejects a request without person_id and person_handle', async () => {
    const response = await sendHandleFollow(undefined);

    expect(response.body.error.fields).toEqual({
      person_id: 'Expected person_id or person_handle',
    });
  });
});
