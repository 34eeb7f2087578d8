import { screen } from '@testing-library/react-native';
import {
  addPhoto,
  changeCategory,
  getLastPostRequest,
  listUploadIds,
  mockComposeApi,
  openCompose,
  startPost,
} from '../../__tests__/support/compose';
import { passUpload } from '../../__tests__/support/postApi';
import {
  api,
  device,
  listRequests,
  pressControl,
  renderApp,
  restartApp,
  setAppState,
  setOnline,
  triggerEvent,
} from '../../__tests__/support/testApp';

beforeEach(mockComposeApi);

/** Defers the upload's response until the returned function is called. */
function deferUpload() {
  let sendResponse;
  api.onPost('/photos').reply(
    request =>
      new Promise(resolve => {
        sendResponse = () => resolve(passUpload(request));
      })
  );
  return () => triggerEvent(sendResponse);
}

function rejectUploads(reason) {
  api
    .onPost('/photos')
    .reply(201, { check_status: 'rejected', reject_reason: reason, url: null });
}

describe('picking photos', () => {
  it('passes a limit of 3 to pickPhotos when the draft has 1 photo', async () => {
    await startPost();
    await addPhoto();
    device.photos.pickPhotos.mockResolvedValue({ status: 'cancelled' });

    await addPhoto();

    expect(device.photos.pickPhotos).toHaveBeenLastCalledWith('library', 3);
  });

  it('is not offered with four photos', async () => {
    device.photos.pickPhotos.mockResolvedValue({
      status: 'picked',
      uris: ['a', 'b', 'c', 'd'],
    });
    await startPost();

    await addPhoto();

    expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
  });

  it('uploads 1 of 2 photos and shows an error when importPhoto rejects once', async () => {
    device.photos.pickPhotos.mockResolvedValue({
      status: 'picked',
      uris: ['a', 'b'],
    });
    device.photos.importPhoto.mockRejectedValueOnce(
      new Error('Decoding failed')
    );
    await startPost();

    await addPhoto();

    expect(screen.getByText(/A photo couldn’t be opened/)).toBeOnTheScreen();
    expect(listUploadIds()).toHaveLength(1);
  });

  it('prompts for the system settings when the permission is denied', async () => {
    device.photos.pickPhotos.mockResolvedValue({ status: 'permission_denied' });
    await startPost();

    await pressControl('Add photo');
    await pressControl('Take a photo');
    await pressControl('Open settings');

    expect(device.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('deletes the file of a removed photo', async () => {
    await startPost();
    await addPhoto();

    await pressControl('Photo 1');
    await pressControl('Remove photo');

    expect(device.photos.deletePhoto).toHaveBeenCalledWith(
      'file:///picked.heic.jpg'
    );
  });
});

describe('uploading a photo', () => {
  it('sends the imported file in a multipart request', async () => {
    await startPost();

    await addPhoto();

    const [{ body, headers }] = listRequests('post', '/photos');
    expect(body.get('photo')).toBe('file:///picked.heic.jpg');
    expect(headers['Content-Type']).toBe('multipart/form-data');
  });

  it('sends no request before a category is chosen', async () => {
    await renderApp();
    await openCompose();

    await addPhoto();

    expect(listUploadIds()).toEqual([]);
  });

  it('shows the progress', async () => {
    deferUpload();
    await startPost();
    await addPhoto();

    await triggerEvent(() =>
      api.history.post.at(-1).onUploadProgress({ progress: 0.4 })
    );

    expect(screen.getByText('40%')).toBeVisible();
  });

  it.each([
    ['a reconnection', () => setOnline(false).then(() => setOnline(true))],
    [
      'a return from the camera',
      () => setAppState('background').then(() => setAppState('active')),
    ],
    ['a restart', () => restartApp().then(openCompose)],
  ])('is not repeated after %s', async (_name, runAction) => {
    await startPost();
    await addPhoto();

    await runAction();
    await pressControl('Post');

    expect(listUploadIds()).toHaveLength(1);
  });

  it.each([
    ['not_jpeg', 'Photo 1: This kind of file can’t be posted.'],
    ['corrupt_image', 'Photo 1: The file is damaged or incomplete.'],
    ['too_many_pixels', 'Photo 1: It’s too large to post.'],
    ['explicit_content', 'Photo 1: It looks explicit, so it can’t be posted.'],
  ])('for the reject_reason %s shows "%s"', async (reason, message) => {
    rejectUploads(reason);
    await startPost();

    await addPhoto();

    expect(screen.getByText(message)).toBeVisible();
  });

  it.each([
    ['on Retry', () => pressControl('Retry')],
    ['on reconnection', () => setOnline(false).then(() => setOnline(true))],
  ])('is repeated after a failure %s', async (_name, runAction) => {
    api.onPost('/photos').networkError();
    await startPost();
    await addPhoto();
    api.onPost('/photos').reply(passUpload);

    await runAction();

    expect(screen.getByRole('button', { name: 'Photo 1' })).toBeVisible();
  });

  it('is not repeated after a change from Deal to Event', async () => {
    await startPost();
    await addPhoto();

    await changeCategory('Event');
    await pressControl('Post');

    expect(listUploadIds()).toHaveLength(1);
  });
});

describe('posting with photos', () => {
  it('waits for a running upload', async () => {
    const finishUpload = deferUpload();
    await startPost();
    await addPhoto();
    await pressControl('Post');
    expect(getLastPostRequest()).toBeUndefined();

    await finishUpload();

    expect(getLastPostRequest().photo_ids).toEqual(listUploadIds());
  });

  it('is canceled by closing the form during the upload', async () => {
    const finishUpload = deferUpload();
    await startPost();
    await addPhoto();
    await pressControl('Post');

    await pressControl('Cancel');
    await finishUpload();

    expect(getLastPostRequest()).toBeUndefined();
  });

  it('sends no post with a rejected photo', async () => {
    rejectUploads('explicit_content');
    await startPost();
    await addPhoto();

    await pressControl('Post');

    expect(screen.getByText(/a photo didn’t go through/)).toBeOnTheScreen();
    expect(getLastPostRequest()).toBeUndefined();
  });
});
