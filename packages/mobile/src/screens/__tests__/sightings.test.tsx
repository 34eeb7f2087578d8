import { HOUR_MS } from '@hereabouts/shared';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createUser, getTimestamp } from '../../__tests__/support/factories';
import {
  advanceTime,
  api,
  device,
  pressControl,
  triggerEvent,
  typeText,
} from '../../__tests__/support/testApp';
import {
  createSighting,
  createUpdate,
  listUpdateRequests,
  openPost,
} from '../../__tests__/support/updates';
import { clearAccountData } from '../../services/storage/clearAccountData';

const user = createUser();
const LOST_PET = { category: 'lost_pet', details: { report_type: 'lost' } };
const FOUND_PET = { category: 'lost_pet', details: { report_type: 'found' } };

describe('"I saw this pet"', () => {
  let post;

  beforeEach(async () => {
    post = await openPost({ ...LOST_PET, user });
    await pressControl('I saw this pet');
  });

  async function addPhoto(response) {
    api.onPost('/photos').reply(201, response);
    await pressControl('Add photo');
    await pressControl('Choose from library');
    await advanceTime(1_000);
  }

  it('states who sees the sighting', () => {
    expect(
      screen.getByText(/Only you and @north_ave can see/)
    ).toBeOnTheScreen();
  });

  it('sends the pin, time and contact, and no device position', async () => {
    fireEvent.press(screen.getByTestId('position-picker'), {
      nativeEvent: { coordinate: { latitude: 41.92, longitude: -87.68 } },
    });
    await typeText('Your contact (optional)', '312-555-0142');

    await pressControl('Send to the owner');

    expect(listUpdateRequests(post)).toEqual([
      {
        id: expect.any(String),
        sighting: {
          lat: 41.92,
          lng: -87.68,
          seen_at: expect.any(String),
          contact_text: '312-555-0142',
        },
      },
    ]);
    expect(screen.queryByText('Send to the owner')).toBeNull();
  });

  it('sends the id of a passed photo, then deletes its file', async () => {
    await addPhoto({ check_status: 'passed', reject_reason: null });

    await pressControl('Send to the owner');

    expect(listUpdateRequests(post)[0].sighting.photo_id).toEqual(
      expect.any(String)
    );
    expect(device.photos.deletePhoto).toHaveBeenCalledWith(
      'file:///picked.heic.jpg'
    );
  });

  it('shows the reason for a rejected photo and sends nothing', async () => {
    await addPhoto({
      check_status: 'rejected',
      reject_reason: 'explicit_content',
    });

    await pressControl('Send to the owner');

    expect(screen.getByText(/It looks explicit/)).toBeOnTheScreen();
    expect(listUpdateRequests(post)).toEqual([]);
  });

  it('has its photo file deleted by clearAccountData', async () => {
    await addPhoto();

    await triggerEvent(() => clearAccountData(user.id));

    expect(device.photos.deletePhoto).toHaveBeenCalledWith(
      'file:///picked.heic.jpg'
    );
  });

  it('restores the draft after Cancel', async () => {
    await typeText('What you saw (optional)', 'Under the porch');
    await pressControl('Cancel');

    await pressControl('I saw this pet');

    expect(screen.getByLabelText('What you saw (optional)')).toHaveDisplayValue(
      'Under the porch'
    );
  });
});

describe('a found pet', () => {
  it('is labeled "Found pet" and takes no sighting', async () => {
    await openPost(FOUND_PET);

    expect(screen.getByText('Found pet')).toBeOnTheScreen();
    expect(screen.queryByText('I saw this pet')).toBeNull();
  });

  it('sends a claim with its contact', async () => {
    const post = await openPost(FOUND_PET);
    await pressControl('This is my pet');
    await typeText('Your contact', 'jo@example.org');

    await pressControl('Send to the finder');

    expect(listUpdateRequests(post)).toEqual([
      { id: expect.any(String), claim: { contact_text: 'jo@example.org' } },
    ]);
  });

  it('shows an error for a claim without a contact', async () => {
    await openPost(FOUND_PET);
    await pressControl('This is my pet');

    await pressControl('Send to the finder');

    expect(screen.getByText('This can’t be empty')).toBeOnTheScreen();
  });
});

describe('the owner’s sightings', () => {
  // The sighting that was reported last was seen first.
  const createSightings = () => [
    createSighting({ lat: 41.91, seen_at: getTimestamp(-2 * HOUR_MS) }),
    createSighting({
      lat: 41.92,
      lng: -87.68,
      seen_at: getTimestamp(-HOUR_MS),
    }),
  ];

  async function openSightings(updates) {
    await openPost({ ...LOST_PET, user, author: user, updates });
    await pressControl(/Sightings/);
  }

  it('are numbered on the map in the order of seen_at', async () => {
    await openSightings(createSightings());

    expect(screen.getByLabelText('Sighting 1').props.coordinate.latitude).toBe(
      41.91
    );
    expect(screen.getByLabelText('Sighting 2').props.coordinate.latitude).toBe(
      41.92
    );
  });

  it('open Directions to the latest sighting from the first card', async () => {
    await openSightings(createSightings());

    fireEvent.press(screen.getAllByRole('button', { name: 'Directions' })[0]);

    expect(device.openDirections).toHaveBeenCalledWith({
      lat: 41.92,
      lng: -87.68,
    });
  });

  it('show the empty state when the post has only text updates', async () => {
    await openSightings([createUpdate()]);

    expect(screen.getByText('No sightings yet')).toBeOnTheScreen();
  });
});

it('shows a redacted sighting without a menu or Directions', async () => {
  await openPost({
    ...LOST_PET,
    is_sensitive: true,
    updates: [
      createUpdate({
        type: 'sighting',
        author: null,
        text: 'Sighting reported',
      }),
    ],
  });

  expect(screen.getByText('Sighting reported')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /Directions|Options for the update/ })
  ).toBeNull();
});

it('dials the phone number in a post’s contact', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  await openPost({
    category: 'lost_pet',
    details: { contact_text: 'Text Maya at 312-555-0142' },
  });

  await pressControl('312-555-0142', 'link');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:3125550142');
});
