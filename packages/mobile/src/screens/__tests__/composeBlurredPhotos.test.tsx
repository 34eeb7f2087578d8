import { MINUTE_MS } from '@hereabouts/shared';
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
import {
  device,
  pressControl,
  triggerEvent,
} from '../../__tests__/support/testApp';

beforeEach(mockComposeApi);

async function keepBlurredPhoto(buttonName) {
  await triggerEvent(
    screen.getAllByTestId('blurred-photo').at(-1).props.onLoad
  );
  await pressControl(buttonName);
}

it('uploads a photo again with a new id after a change from Deal to Lost pet', async () => {
  await startPost();
  await addPhoto();

  await changeCategory('Lost pet');
  await pressControl('Post');
  await keepBlurredPhoto('Keep photo and post');

  const [unblurredId, blurredId] = listUploadIds();
  expect(blurredId).not.toBe(unblurredId);
  expect(getLastPostRequest().photo_ids).toEqual([blurredId]);
});

describe('a blurred photo', () => {
  beforeEach(async () => {
    await startPost('Lost pet');
    await addPhoto();
  });

  it('is shown from the server before the post is sent', async () => {
    await pressControl('Post');

    expect(screen.getAllByTestId('blurred-photo').at(-1).props.source.uri).toBe(
      `https://api.example.org/photos/${listUploadIds()[0]}/image`
    );
    expect(getLastPostRequest()).toBeUndefined();
  });

  it('disables the Keep button until it has loaded', async () => {
    await pressControl('Post');

    expect(
      screen.getByRole('button', { name: 'Keep photo and post' })
    ).toBeDisabled();
  });

  it('is posted with a second one after both are reviewed', async () => {
    device.photos.pickPhotos.mockResolvedValue({
      status: 'picked',
      uris: ['b'],
    });
    await addPhoto();
    await pressControl('Post');

    await keepBlurredPhoto('Keep photo');
    await keepBlurredPhoto('Keep photo and post');

    expect(getLastPostRequest().photo_ids).toHaveLength(2);
  });

  it('is not shown again after the author kept it from its tile', async () => {
    await pressControl('Photo 1');
    await keepBlurredPhoto('Keep photo');

    await pressControl('Post');

    expect(getLastPostRequest().photo_ids).toHaveLength(1);
  });

  it('is uploaded under the same id when Compose reopens after its URL expired', async () => {
    await pressControl('Cancel');
    jest.setSystemTime(Date.now() + 16 * MINUTE_MS);

    await openCompose();

    const [id] = listUploadIds();
    expect(listUploadIds()).toEqual([id, id]);
  });

  it('shows an inline error when it fails to load', async () => {
    await triggerEvent(screen.getByTestId('blurred-photo').props.onError);

    expect(
      screen.getByText('Photo 1: The blurred version couldn’t be loaded.')
    ).toBeVisible();
  });
});
