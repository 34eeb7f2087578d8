import { screen } from '@testing-library/react-native';
import { createPhoto, createPost } from '../../__tests__/support/factories';
import { openPostDetail } from '../../__tests__/support/feed';
import { pressControl, triggerEvent } from '../../__tests__/support/testApp';

async function openPostWithPhoto(size = {}) {
  const post = createPost({ photos: [{ ...createPhoto(), ...size }] });
  await openPostDetail(post);
}

it.each([
  [1_200, 1_600, 'contain'],
  [1_600, 1_000, 'cover'],
])(
  'shows a %i by %i photo in the detail with resizeMode %s',
  async (width, height, expected) => {
    await openPostWithPhoto({ width, height });

    expect(screen.getByTestId('post-photo').props.resizeMode).toBe(expected);
  }
);

describe('a photo that fails to load in the viewer', () => {
  beforeEach(async () => {
    await openPostWithPhoto();
    await pressControl('View photo 1 full screen');
    await triggerEvent(screen.getByTestId('zoomable-photo').props.onError);
  });

  it('is replaced by an error message', () => {
    expect(screen.getByText('This photo couldn’t be loaded.')).toBeVisible();
  });

  it('is mounted again on Retry', async () => {
    await pressControl('Retry');

    expect(screen.getByTestId('zoomable-photo')).toBeVisible();
  });
});
