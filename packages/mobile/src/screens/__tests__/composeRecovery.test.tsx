// Tests Compose after a lost response, and with drafts stored by version 1.0.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import {
  getLastPostRequest,
  mockComposeApi,
  openCompose,
  readStoredDraftJson,
  startPost,
} from '../../__tests__/support/compose';
import { createUser } from '../../__tests__/support/factories';
import {
  listStoredTitles,
  losePostResponse,
  storedPosts,
  storePostRequest,
} from '../../__tests__/support/postApi';
import {
  api,
  listRequests,
  pressControl,
  renderApp,
  restartApp,
  setOnline,
  typeText,
} from '../../__tests__/support/testApp';

beforeEach(mockComposeApi);

async function failPostOffline(sendResponse) {
  api.onPost('/posts').reply(sendResponse);
  await startPost();
  await setOnline(false);
  await pressControl('Post');
  api.onPost('/posts').reply(storePostRequest);
}

it('does not repeat a request that never arrived when the network returns', async () => {
  await failPostOffline(() => [504]);

  await setOnline(true);

  expect(listRequests('post', '/posts')).toHaveLength(1);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue(
    'Half-price espresso'
  );
});

describe('after a lost response', () => {
  beforeEach(() => failPostOffline(losePostResponse));

  it('replaces Compose with the stored post when the network returns', async () => {
    await setOnline(true);

    expect(
      screen.getByRole('heading', { name: 'Half-price espresso' })
    ).toBeVisible();
  });

  it('deletes the draft when the network returns while Compose is closed', async () => {
    await pressControl('Cancel');

    await setOnline(true);

    expect(
      screen.getByText('“Half-price espresso” was posted after all.')
    ).toBeOnTheScreen();
    expect(await readStoredDraftJson()).toBeNull();
  });

  it('deletes the draft after a restart', async () => {
    await restartApp();

    await setOnline(true);

    expect(await readStoredDraftJson()).toBeNull();
  });

  it('prompts to apply later edits to the stored post', async () => {
    await typeText('Title', 'Free espresso');
    await setOnline(true);

    await pressControl('Post');
    await pressControl(/^Update that post/);

    expect(listStoredTitles()).toEqual(['Free espresso']);
  });

  it('omits the edit option after a change that PATCH cannot apply', async () => {
    await pressControl('Sensitive location', 'switch');
    await setOnline(true);

    await pressControl('Post');

    expect(screen.getByText('Make a new post')).toBeOnTheScreen();
    expect(screen.queryByText('Update that post')).toBeNull();
  });

  it('prompts for a new post when the stored one has ended', async () => {
    for (const post of storedPosts.values()) post.state = 'expired';
    await setOnline(true);

    await pressControl('Post');
    await pressControl(/^Make a new post/);

    expect([...storedPosts.values()].map(post => post.state)).toEqual([
      'expired',
      'unverified',
    ]);
  });
});

describe('a draft that version 1.0 has stored', () => {
  const DRAFT_JSON =
    '{"postId":"0b8f7c1e-5a44-4d0c-9d67-3f6f1f1c2a01","values":{"category":"deal","title":"Half-price espresso","body":"Until noon","details":{"food_truck":{"vendor_name":null,"cuisine":null,"queue_length":null},"traffic":{"incident_type":null,"road_name":null,"severity":null},"safety":{"hazard_type":null,"is_reported_to_authorities":null},"lost_pet":{"report_type":null,"species":null,"pet_name":null,"last_seen_at":null,"contact_text":null},"garage_sale":{"item_types":null,"payment_methods":null},"popup":{"organizer_name":null,"popup_type":null},"deal":{"merchant_name":"Corner Roasters","offer_text":null,"coupon_code":null},"event":{"venue_name":null,"admission_text":null,"is_wheelchair_accessible":null},"other":{}},"times":{"startsAt":null,"endsAt":null,"durationMs":86400000}},"isMarkedSensitive":true,"pinPosition":{"lat":41.91,"lng":-87.68},"photos":[{"uri":"file:///files/a.jpeg","unblurredId":"0b8f7c1e-5a44-4d0c-9d67-3f6f1f1c2a02","blurredId":"0b8f7c1e-5a44-4d0c-9d67-3f6f1f1c2a03"}],"status":"unsent"}';
  const DRAFT_REQUEST = {
    id: '0b8f7c1e-5a44-4d0c-9d67-3f6f1f1c2a01',
    category: 'deal',
    title: 'Half-price espresso',
    body: 'Until noon',
    details: { merchant_name: 'Corner Roasters' },
    duration_minutes: 1_440,
    lat: 41.91,
    lng: -87.68,
    is_sensitive: true,
    photo_ids: ['0b8f7c1e-5a44-4d0c-9d67-3f6f1f1c2a02'],
  };

  async function renderWithDraft(json) {
    const user = createUser();
    await AsyncStorage.setItem(`account/${user.id}/post-draft`, json);
    await renderApp({ user });
  }

  it.each(['unsent', 'sent', 'edited_after_send'])(
    'is published with all its fields from the status %s',
    async status => {
      await renderWithDraft(DRAFT_JSON.replace('unsent', status));
      await openCompose();

      await pressControl('Post');

      expect(getLastPostRequest()).toEqual(DRAFT_REQUEST);
    }
  );

  it('is deleted at startup if the server has its post', async () => {
    storePostRequest({ data: JSON.stringify(DRAFT_REQUEST) });

    await renderWithDraft(DRAFT_JSON.replace('unsent', 'sent'));

    expect(await readStoredDraftJson()).toBeNull();
  });

  it('shows a notice about the pin if pinPosition is null', async () => {
    await renderWithDraft(
      DRAFT_JSON.replace('{"lat":41.91,"lng":-87.68}', 'null')
    );

    await openCompose();

    expect(screen.getByText(/The pin starts where you are now/)).toBeVisible();
  });
});
