import { DAY_MS, HOUR_MS } from '@hereabouts/shared';
import { screen } from '@testing-library/react-native';
import {
  addPhoto,
  getLastPostRequest,
  listUploadIds,
  mockComposeApi,
  openCompose,
  pickTime,
  readStoredDraftJson,
  startPost,
} from '../../__tests__/support/compose';
import {
  createErrorBody,
  createUser,
  getTimestamp,
} from '../../__tests__/support/factories';
import { signInAs } from '../../__tests__/support/profile';
import {
  listStoredTitles,
  storePostRequest,
} from '../../__tests__/support/postApi';
import {
  api,
  device,
  pressControl,
  renderApp,
  restartApp,
  triggerEvent,
  typeText,
} from '../../__tests__/support/testApp';
import { clearAccountData } from '../../services/storage/clearAccountData';

beforeEach(mockComposeApi);

describe('the draft', () => {
  it('is not stored before the first change', async () => {
    await renderApp();

    await openCompose();

    expect(await readStoredDraftJson()).toBeNull();
  });

  it('is restored after Cancel', async () => {
    await startPost();

    await pressControl('Cancel');
    await openCompose();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(
      'Half-price espresso'
    );
  });

  it('is restored with its details and photos after a restart', async () => {
    await startPost();
    await typeText('Shop', 'Corner Roasters');
    await addPhoto();

    await restartApp();
    await openCompose();
    await pressControl('Post');

    expect(getLastPostRequest()).toMatchObject({
      details: { merchant_name: 'Corner Roasters' },
      photo_ids: [listUploadIds()[0]],
    });
  });

  it('is not deleted by the late response to an earlier version', async () => {
    let sendResponse;
    api.onPost('/posts').reply(
      request =>
        new Promise(resolve => {
          sendResponse = () => resolve(storePostRequest(request));
        })
    );
    await startPost();
    await pressControl('Post');
    await pressControl('Cancel');
    await openCompose();
    await typeText('Title', 'Free espresso');

    await triggerEvent(sendResponse);

    expect(await readStoredDraftJson()).toContain('Free espresso');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Free espresso');
  });

  it('resets its times and shows a notice when they have passed', async () => {
    await startPost();
    await pickTime(/^Change start/, getTimestamp(HOUR_MS));
    jest.setSystemTime(new Date(getTimestamp(3 * DAY_MS)));

    await restartApp();
    await openCompose();

    expect(screen.getByText(/times in your draft had passed/)).toBeVisible();
    expect(screen.getByText('Now to 3:00 PM')).toBeVisible();
  });
});

describe('deleting the draft and its photo files', () => {
  const user = createUser();

  it.each([
    ['posting', () => pressControl('Post')],
    [
      'discarding',
      () => pressControl('Discard draft').then(() => pressControl('Discard')),
    ],
    ['signing out', () => triggerEvent(() => clearAccountData(user.id))],
  ])('happens after %s', async (_name, runAction) => {
    await startPost('Deal', { user });
    await addPhoto();

    await runAction();

    expect(await readStoredDraftJson()).toBeNull();
    expect(device.photos.deletePhoto.mock.calls).toEqual([
      ['file:///picked.heic.jpg'],
    ]);
  });

  it('does not happen when the confirmation dialog is canceled', async () => {
    await startPost();

    await pressControl('Discard draft');
    await pressControl('Keep writing');

    expect(await readStoredDraftJson()).toContain('Half-price espresso');
  });
});

describe('after a 401', () => {
  const user = createUser();

  beforeEach(async () => {
    api.onPost('/posts').reply(401, createErrorBody('unauthenticated'));
    await startPost('Deal', { user });
    await pressControl('Post');
    api.onPost('/posts').reply(storePostRequest);
  });

  it('posts the draft once its author has signed in again', async () => {
    await pressControl('Post');

    await signInAs(user);

    expect(listStoredTitles()).toEqual(['Half-price espresso']);
  });

  it('does not post or show the draft for another account', async () => {
    await pressControl('Post');

    await signInAs(createUser());

    expect(listStoredTitles()).toEqual([]);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });
});
