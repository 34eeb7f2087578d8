import { DAY_MS, HOUR_MS } from '@hereabouts/shared';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  CELL_ID,
  createCell,
  openCity,
  OTHER_CELL_ID,
  publishCell,
} from '../../__tests__/support/city';
import {
  CITY_CENTER,
  createPost,
  offsetNorth,
} from '../../__tests__/support/factories';
import { createMapResponse } from '../../__tests__/support/mapFactories';
import {
  api,
  deferResponses,
  listRequests,
  pressControl,
  triggerEvent,
} from '../../__tests__/support/testApp';
import { fireMapEvent, panMap } from '../../__tests__/support/testMap';

function createResponse(startsInMs) {
  return createMapResponse([
    createPost({
      h3_cell: CELL_ID,
      starts_at: new Date(Date.now() + startsInMs).toISOString(),
      ends_at: new Date(Date.now() + startsInMs + HOUR_MS).toISOString(),
    }),
  ]);
}

function pressFeature(testID = 'city-cell') {
  return triggerEvent(() => fireEvent.press(screen.getByTestId(testID)));
}

const getFeedParams = () => listRequests('get', '/feed').at(-1).params;

beforeEach(() => {
  api.onGet('/map').reply(200, createMapResponse([]));
});

describe('pressing a cell', () => {
  it.each([
    ['now', 0],
    ['today', HOUR_MS],
    ['tomorrow', DAY_MS],
  ])(
    'opens its feed on %s for a post that starts in %i ms',
    async (tab, startsInMs) => {
      api.onGet('/map').reply(200, createResponse(startsInMs));
      await openCity([createCell(1)]);

      await pressFeature();

      expect(
        screen.getByRole('tab', { name: new RegExp(`^${tab}`, 'i') })
      ).toBeSelected();
      expect(getFeedParams().h3_cell).toBe(CELL_ID);
    }
  );

  it('keeps a tab that the user selects before the response', async () => {
    const sendResponse = deferResponses(api.onGet('/map'));
    await openCity([createCell(1)]);
    await pressFeature();
    await pressControl('Today', 'tab');

    await sendResponse(200, createResponse(DAY_MS));

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });

  it('shows the count of its posts when all have ended', async () => {
    await openCity([createCell(3)]);

    await pressFeature();

    expect(
      screen.getByText(
        'There were 3 posts here in the last 24 hours. They have ended.'
      )
    ).toBeOnTheScreen();
  });

  it('shows a chip that clears the filter', async () => {
    await openCity([createCell(1)]);
    await pressFeature();

    await pressControl('Clear the area from City pulse');

    expect(getFeedParams().h3_cell).toBeUndefined();
  });

  it('sets a filter that “Search this area” clears', async () => {
    await openCity([createCell(1)]);
    await pressFeature();
    await pressControl(/^Map/);
    await fireMapEvent('mapReady');
    await panMap(offsetNorth(CITY_CENTER, 2_000));

    await pressControl('Search this area');
    await pressControl(/^Feed/);

    expect(screen.queryByText('Area from City pulse')).toBeNull();
  });

  it('sets a filter that a new radius clears', async () => {
    await openCity([createCell(1)]);
    await pressFeature();

    await pressControl('Radius, 3 km');
    await pressControl(/10 km/, 'radio');

    expect(getFeedParams().h3_cell).toBeUndefined();
  });

  it('opens the cell’s feed when Android sends the press to the pulse marker', async () => {
    await openCity([]);
    await publishCell(createCell(1));

    await pressFeature('city-pulse');

    expect(getFeedParams().h3_cell).toBe(CELL_ID);
  });
});

describe('the list of areas', () => {
  beforeEach(async () => {
    await openCity([
      createCell(1, { id: OTHER_CELL_ID }),
      createCell(5, { center: offsetNorth(CITY_CENTER, 2_000) }),
    ]);
    await pressControl('See the busiest areas');
  });

  it('describes each cell’s position, busiest first', () => {
    const rows = screen.getAllByRole('button', { name: /your position/ });

    expect(rows[0]).toHaveTextContent('5 posts2.0 km north of your position');
    expect(rows[1]).toHaveTextContent('1 postat your position');
  });

  it('opens the feed of a pressed row', async () => {
    await pressControl(/5 posts/);

    expect(getFeedParams().h3_cell).toBe(CELL_ID);
  });
});
