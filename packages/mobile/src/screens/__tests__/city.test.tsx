import { offsetPosition } from '@hereabouts/shared';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  CHICAGO,
  CITY_CENTER,
  offsetNorth,
} from '../../__tests__/support/factories';
import {
  advanceTime,
  api,
  listRequests,
  moveDevice,
  pressControl,
  renderApp,
  socketServer,
  triggerEvent,
} from '../../__tests__/support/testApp';

const ROOM_ID = 'city:852664cbfffffff';

function createCell(
  postCount,
  { center = CITY_CENTER, id = '882664cacdfffff' } = {}
) {
  return {
    h3_cell: id,
    post_count: postCount,
    boundary: [0, 60, 120, 180, 240, 300].map(bearing =>
      offsetPosition(center, 500, bearing)
    ),
  };
}

async function openCity(cells, place = CHICAGO) {
  api.onGet('/city').reply(200, { place, cells, room_ids: [ROOM_ID] });
  await renderApp();
  await pressControl(/City/);
}

function publishCell(cell) {
  return triggerEvent(() => socketServer.publish(ROOM_ID, 'city:cell', cell));
}

describe('the summary', () => {
  it('adds up the cells', async () => {
    await openCity([createCell(3), createCell(4, { id: '882664cac1fffff' })]);

    expect(screen.getByText('7 posts')).toBeOnTheScreen();
  });

  it('says so in a quiet city', async () => {
    await openCity([]);

    expect(screen.getByText('All quiet')).toBeOnTheScreen();
  });

  it('says so far from any town', async () => {
    await openCity([], null);

    expect(screen.getByText('Far from any town')).toBeOnTheScreen();
  });
});

describe('a city:cell event', () => {
  it('changes the shade of its cell', async () => {
    await openCity([createCell(1)]);

    await publishCell(createCell(12));

    expect(screen.getByTestId('city-cell').props.fillColor).toBe('#0B62E0cc');
  });

  it('plays no pulse for a lower count', async () => {
    await openCity([createCell(2)]);

    await publishCell(createCell(1));

    expect(screen.queryByTestId('city-pulse')).toBeNull();
  });

  it('centres the pulse on a cell that crosses the antimeridian', async () => {
    const center = { lat: -16.8, lng: 179.999 };
    await moveDevice(center);
    await openCity([]);

    await publishCell(createCell(1, { center }));

    expect(
      screen.getByTestId('city-pulse').props.coordinate.longitude
    ).toBeCloseTo(179.999);
  });

  it('unmounts the pulse once it has played', async () => {
    await openCity([]);
    await publishCell(createCell(1));

    await advanceTime(4_000);

    expect(screen.queryByTestId('city-pulse')).toBeNull();
  });

  it('removes a cell whose count is 0', async () => {
    await openCity([createCell(1)]);

    await publishCell(createCell(0));

    expect(screen.queryByTestId('city-cell')).toBeNull();
  });

  it('is ignored for a cell outside the city', async () => {
    await openCity([]);

    await publishCell(
      createCell(1, { center: offsetNorth(CITY_CENTER, 21_000) })
    );

    expect(screen.queryByTestId('city-cell')).toBeNull();
  });
});

describe('tapping a cell', () => {
  beforeEach(async () => {
    await openCity([createCell(1)]);
    await triggerEvent(() => fireEvent.press(screen.getByTestId('city-cell')));
  });

  it('opens the feed filtered to that cell', () => {
    expect(listRequests('get', '/feed').at(-1).params.h3_cell).toBe(
      '882664cacdfffff'
    );
  });

  it('explains a cell whose posts have ended', () => {
    expect(screen.getByText('Nothing on in this area')).toBeOnTheScreen();
  });

  it('shows a chip that clears the filter', async () => {
    await pressControl('Clear the area from City pulse');

    expect(listRequests('get', '/feed').at(-1).params.h3_cell).toBeUndefined();
  });
});
