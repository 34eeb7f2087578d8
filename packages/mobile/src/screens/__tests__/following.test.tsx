import { fireEvent, screen } from '@testing-library/react-native';
import { CHICAGO, createErrorBody } from '../../__tests__/support/factories';
import { confirmSheet, openProfile } from '../../__tests__/support/profile';
import {
  advanceTime,
  api,
  device,
  listRequests,
  pressControl,
  triggerEvent,
  typeText,
} from '../../__tests__/support/testApp';

const DEAL_TOPIC = { target_type: 'topic', topic: 'deal' };
const PERSON = {
  target_type: 'person',
  person_id: 'user-1',
  person_handle: 'north_ave',
};
const HOME = {
  target_type: 'place',
  place_name: 'Home',
  place_lat: 41.9,
  place_lng: -87.7,
  place_radius_m: 500,
};

/** Opens a list of Following on an API that stores at most one follow. */
async function openFollowing(listName, storedTarget) {
  let follows = storedTarget ? [{ id: 'follow-1', ...storedTarget }] : [];
  api.onGet('/follows').reply(() => [200, { follows }]);
  api.onPost('/follows').reply(({ data }) => {
    follows = [{ id: 'follow-1', ...JSON.parse(data) }];
    return [201, follows[0]];
  });
  api.onDelete('/follows/follow-1').reply(() => {
    follows = [];
    return [204];
  });
  await openProfile();
  await pressControl(/^Following/);
  await pressControl(listName, 'tab');
}

describe('a topic', () => {
  it('is followed with one tap', async () => {
    await openFollowing('Topics');

    await pressControl('Follow Deal');

    expect(screen.getByLabelText('Unfollow Deal')).toBeOnTheScreen();
  });

  it('is unfollowed with one tap', async () => {
    await openFollowing('Topics', DEAL_TOPIC);

    await pressControl('Unfollow Deal');

    expect(screen.getByText(/^No topics yet/)).toBeOnTheScreen();
  });

  it('requests the notification permission as the first follow', async () => {
    device.notifications.hasPermission.mockResolvedValue(false);
    await openFollowing('Topics');

    await pressControl('Follow Deal');

    expect(device.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('unfollowing', () => {
  it.each([
    ['Places', HOME, 'Home', 'No places yet'],
    ['People', PERSON, '@north_ave', 'No people yet'],
  ])(
    'empties %s after a confirmation',
    async (listName, target, name, emptyTitle) => {
      await openFollowing(listName, target);

      await pressControl(`Unfollow ${name}`);
      await confirmSheet(`Unfollow ${name}?`, 'Unfollow');

      expect(screen.getByText(emptyTitle)).toBeOnTheScreen();
    }
  );

  it('shows the Sign in button after a 401', async () => {
    await openFollowing('Topics', DEAL_TOPIC);
    api
      .onDelete('/follows/follow-1')
      .reply(401, createErrorBody('unauthenticated'));

    await pressControl('Unfollow Deal');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('a person added by handle', () => {
  async function submitHandle(handle) {
    await pressControl('Add a person');
    await typeText('Handle', handle);
    await pressControl('Follow');
  }

  beforeEach(() => openFollowing('People'));

  it('is listed as @taco_truck for the input " @taco_truck "', async () => {
    await submitHandle(' @taco_truck ');

    expect(screen.getByText('@taco_truck')).toBeOnTheScreen();
  });

  it('shows a field error for an unknown handle', async () => {
    api.onPost('/follows').reply(404, createErrorBody('not_found'));

    await submitHandle('taco_truk');

    expect(
      screen.getByText('No one has that handle. Check the spelling.')
    ).toBeOnTheScreen();
  });
});

describe('a new place', () => {
  beforeEach(async () => {
    api
      .onGet('/places')
      .reply(200, { places: [{ ...CHICAGO, name: 'Evanston' }] });
    await openFollowing('Places');
    await pressControl('Add a place');
    await pressControl(/^Start from the current area/);
  });

  async function changeTown() {
    await pressControl('Change town');
    await typeText('Town or city', 'evan');
    await advanceTime(200);
    await pressControl(/^Evanston/);
  }

  it('is sent with its dragged pin, radius and trimmed name', async () => {
    await triggerEvent(() =>
      fireEvent(screen.getByLabelText('Pin'), 'dragEnd', {
        nativeEvent: { coordinate: { latitude: 41.9, longitude: -87.7 } },
      })
    );
    await pressControl('500 m', 'radio');
    await typeText('Name', ' Home ');

    await pressControl('Follow this place');

    expect(listRequests('post', '/follows')).toMatchObject([{ body: HOME }]);
  });

  it('is listed after saving', async () => {
    await typeText('Name', 'Home');

    await pressControl('Follow this place');

    expect(screen.getByLabelText('Unfollow Home')).toBeOnTheScreen();
  });

  it('sets the Name field to the chosen town', async () => {
    await changeTown();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Evanston');
  });

  it('keeps a typed name when the town changes', async () => {
    await typeText('Name', 'Home');

    await changeTown();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Home');
  });

  it('shows a field error for a blank name', async () => {
    await typeText('Name', '   ');

    await pressControl('Follow this place');

    expect(screen.getByText('This can’t be empty')).toBeOnTheScreen();
  });

  it('keeps its name when saving fails', async () => {
    api.onPost('/follows').networkError();
    await typeText('Name', 'Home');

    await pressControl('Follow this place');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Home');
  });

  it('shows the discard confirmation on Cancel after an edit', async () => {
    await typeText('Name', 'Home');

    await pressControl('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
