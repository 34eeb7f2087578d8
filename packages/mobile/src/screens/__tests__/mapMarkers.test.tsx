import { screen, within } from '@testing-library/react-native';
import {
  CITY_CENTER,
  createPost,
  createStateEvent,
  offsetNorth,
} from '../../__tests__/support/factories';
import { publishEvent } from '../../__tests__/support/liveFeed';
import { advanceTime } from '../../__tests__/support/testApp';
import {
  fireMapEvent,
  getCameraRegion,
  openMap,
  pressMarker,
  reportRegion,
  servePosts,
} from '../../__tests__/support/testMap';
import { PostPin } from '../../components/map/PostPin';
import { toLatLng } from '../../helpers/map/mapRegion';

const PIN_LABEL = 'Food truck, Unverified';
const post = createPost();
const deal = createPost({
  category: 'deal',
  title: 'Half-price espresso',
  state: 'verified',
  position: offsetNorth(CITY_CENTER, 2_000),
});
const lostDog = createPost({
  category: 'lost_pet',
  title: 'Lost beagle',
  state: 'verified',
  is_sensitive: true,
  position: offsetNorth(CITY_CENTER, -1_800),
});
const verifiedEvent = createStateEvent(post, { state: 'verified' });

beforeEach(() => servePosts([post, deal, lostDog]));

describe('a pin', () => {
  it('shows the post’s card when pressed', async () => {
    await openMap();

    await pressMarker(PIN_LABEL);

    expect(screen.getByText('Tacos on Damen')).toBeOnTheScreen();
  });

  it('has scale 1.3 when selected', async () => {
    await openMap();

    await pressMarker(PIN_LABEL);

    expect(
      screen.getByLabelText(PIN_LABEL).findByType(PostPin).props.scale
    ).toBe(1.3);
  });

  it('is deselected by a press on the map', async () => {
    await openMap();
    await pressMarker(PIN_LABEL);

    await fireMapEvent('press', { nativeEvent: {} });

    expect(screen.queryByText('Tacos on Damen')).toBeNull();
  });
});

describe('tracksViewChanges of a marker', () => {
  beforeEach(async () => {
    await openMap();
    await advanceTime(500);
  });

  const getMarker = () => screen.getByTestId(`map-pin-${post.id}`);

  it('is false 500 ms after the first render', () => {
    expect(getMarker()).toHaveProp('tracksViewChanges', false);
  });

  it('is true after selection', async () => {
    await pressMarker(PIN_LABEL);

    expect(getMarker()).toHaveProp('tracksViewChanges', true);
  });

  it('is true after the trust state changes', async () => {
    await publishEvent('post:state', verifiedEvent);

    expect(getMarker()).toHaveProp('tracksViewChanges', true);
  });
});

describe('a sensitive post', () => {
  const lostCat = {
    ...lostDog,
    id: 'lost-cat',
    title: 'Lost cat',
    state: 'disputed',
  };

  it('is a 600 m circle in its trust color', async () => {
    await openMap();

    expect(screen.getByTestId('shaded-circle').props).toMatchObject({
      radius: 600,
      strokeColor: '#147A3Dff',
    });
  });

  it('has no pin', async () => {
    servePosts([lostDog]);

    await openMap();

    expect(screen.getByTestId('post-map').findAllByType(PostPin)).toEqual([]);
  });

  it('opens from its label, with a rounded distance', async () => {
    await openMap();

    await pressMarker('Approx. area, Lost or found pet, Verified');

    expect(screen.getByText('Approx. area · 2.0 km')).toBeOnTheScreen();
  });

  it('opens from a press inside its circle', async () => {
    await openMap();

    await fireMapEvent('press', {
      nativeEvent: { coordinate: toLatLng(offsetNorth(CITY_CENTER, -1_300)) },
    });

    expect(screen.getByText('Lost beagle')).toBeOnTheScreen();
  });

  it('has a 3% fill when its circle is wider than the screen', async () => {
    await openMap();

    await reportRegion(offsetNorth(CITY_CENTER, -1_800), {
      isGesture: false,
      longitudeDelta: 0.003,
    });

    expect(screen.getByTestId('shaded-circle')).toHaveProp(
      'fillColor',
      '#147A3D08'
    );
  });

  it('is listed with the other posts of its cell', async () => {
    servePosts([lostDog, lostCat]);
    await openMap();

    await pressMarker('Approx. area, 2 posts: 1 verified, 1 disputed');

    expect(screen.getAllByText(/^Lost (beagle|cat)$/)).toHaveLength(2);
  });

  it('shares a neutral circle with a post in another state', async () => {
    servePosts([lostDog, lostCat]);

    await openMap();

    expect(screen.getByTestId('shaded-circle')).toHaveProp(
      'strokeColor',
      '#565B6Bff'
    );
  });
});

describe('a cluster', () => {
  const CLUSTER_LABEL = '2 posts: 2 unverified';

  it('zooms in when pressed if its posts are 100 m apart', async () => {
    servePosts([post, createPost({ position: offsetNorth(CITY_CENTER, 100) })]);
    await openMap();

    await pressMarker(CLUSTER_LABEL);

    expect(getCameraRegion().latitudeDelta).toBeCloseTo(0.0015, 4);
  });

  it('opens a list when pressed if its posts are 5 m apart', async () => {
    servePosts([post, createPost({ position: offsetNorth(CITY_CENTER, 5) })]);
    await openMap();

    await pressMarker(CLUSTER_LABEL);

    expect(
      within(screen.getByTestId('map-list')).getAllByText('Tacos on Damen')
    ).toHaveLength(2);
  });

  it('lists colocated posts in trust order', async () => {
    servePosts(
      ['disputed', 'verified', 'unverified'].map(state =>
        createPost({ state, title: `Post ${state}` })
      )
    );
    await openMap();

    await pressMarker('3 posts: 1 verified, 1 unverified, 1 disputed');

    const titles = within(screen.getByTestId('map-list')).getAllByText(
      /^Post /
    );
    expect(titles.map(title => title.props.children)).toEqual([
      'Post verified',
      'Post unverified',
      'Post disputed',
    ]);
  });
});
