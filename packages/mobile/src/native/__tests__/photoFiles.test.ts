import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import { appendPhotoPart, deletePhoto, importPhoto } from '../photoFiles';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('react-native-file-access', () => ({ Dirs: {}, FileSystem: {} }));
jest.mock('uuid', () => ({ v4: () => 'photo-id' }));

const PICKED_URI = 'file:///tmp/picked.jpg';
const filePaths = new Set();

beforeEach(() => {
  Platform.OS = 'android';
  Dirs.DocumentDir = '/files';
  Dirs.CacheDir = '/cache';
  filePaths.clear();
  ImageResizer.createResizedImage.mockImplementation(async () => {
    filePaths.add('/cache/resized.JPEG');
    return { path: '/cache/resized.JPEG' };
  });
  FileSystem.exists = async path => filePaths.has(path);
  FileSystem.ls = async directory =>
    [...filePaths]
      .filter(path => path.startsWith(`${directory}/`))
      .map(path => path.slice(directory.length + 1));
  FileSystem.unlink = async path => {
    if (!filePaths.delete(path)) throw new Error(`${path} does not exist`);
  };
  FileSystem.mv = async (source, target) => {
    await FileSystem.unlink(source);
    filePaths.add(target);
  };
});

describe('importPhoto', () => {
  it('re-encodes a .jpg file as a JPEG of at most 2,048 px', async () => {
    await importPhoto(PICKED_URI);

    expect(ImageResizer.createResizedImage.mock.lastCall.slice(0, 4)).toEqual([
      PICKED_URI,
      2_048,
      2_048,
      'JPEG',
    ]);
  });

  it('rejects when a download stalls for 60 s', async () => {
    jest.useFakeTimers();
    ImageResizer.createResizedImage.mockReturnValueOnce(new Promise(() => {}));

    const result = importPhoto('https://api.example.org/photos/1/image');
    jest.advanceTimersByTime(60_000);
    jest.useRealTimers();

    await expect(result).rejects.toThrow('importPhoto exceeded 60000 ms');
  });

  it('passes keepMeta: false to the resizer', async () => {
    await importPhoto(PICKED_URI);

    const keepMeta = ImageResizer.createResizedImage.mock.lastCall[7];
    expect(keepMeta).toBe(false);
  });

  it('does not enlarge a small photo', async () => {
    await importPhoto(PICKED_URI);

    const options = ImageResizer.createResizedImage.mock.lastCall[8];
    expect(options).toEqual({ mode: 'contain', onlyScaleDown: true });
  });

  it('moves the photo out of the cache directory', async () => {
    expect(await importPhoto(PICKED_URI)).toBe('file:///files/photo-id.jpeg');
    expect([...filePaths]).toEqual(['/files/photo-id.jpeg']);
  });

  it("omits the container's path from the URI on iOS", async () => {
    Platform.OS = 'ios';

    expect(await importPhoto(PICKED_URI)).toBe('~/Documents/photo-id.jpeg');
  });
});

describe('the picker’s temporary copy', () => {
  const ANDROID_COPY_PATH = '/cache/rn_image_picker_lib_temp_1.jpg';

  it.each([
    ['android', ANDROID_COPY_PATH],
    ['ios', '/app/tmp/9B1DEB4D-3B7D-4BAD-9BDD-2B0D7B3DCB6D.jpg'],
  ])('is deleted by importPhoto on %s', async (platform, path) => {
    Platform.OS = platform;
    Dirs.DocumentDir = '/app/Documents';
    filePaths.add(path);

    await importPhoto(`file://${path}`);

    expect([...filePaths]).toEqual(['/app/Documents/photo-id.jpeg']);
  });

  it('is deleted when re-encoding fails', async () => {
    filePaths.add(ANDROID_COPY_PATH);
    ImageResizer.createResizedImage.mockRejectedValue(
      new Error('Decoding failed')
    );

    await importPhoto(`file://${ANDROID_COPY_PATH}`).catch(() => null);

    expect([...filePaths]).toEqual([]);
  });

  it('is distinguished from a library file, which importPhoto does not delete', async () => {
    filePaths.add('/sdcard/DCIM/dog.jpg');

    await importPhoto('file:///sdcard/DCIM/dog.jpg');

    expect(filePaths.has('/sdcard/DCIM/dog.jpg')).toBe(true);
  });
});

describe('deletePhoto', () => {
  it.each(['ios', 'android'])('deletes the file on %s', async platform => {
    Platform.OS = platform;

    await deletePhoto(await importPhoto(PICKED_URI));

    expect([...filePaths]).toEqual([]);
  });

  it('resolves for a file that does not exist', async () => {
    await expect(
      deletePhoto('file:///files/photo-id.jpeg')
    ).resolves.toBeUndefined();
  });
});

it('appends a part with the uri, name and type that Android requires', async () => {
  const formData = new NativeFormData();

  await appendPhotoPart(formData, 'file:///files/photo-id.jpeg');

  expect(formData.getParts()).toMatchObject([
    {
      fieldName: 'photo',
      uri: 'file:///files/photo-id.jpeg',
      name: 'photo-id.jpeg',
      headers: { 'content-type': 'image/jpeg' },
    },
  ]);
});
