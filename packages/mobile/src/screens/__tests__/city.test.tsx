import { MINUTE_MS } from '@hereabouts/shared';
import { screen } from '@testing-library/react-native';
import {
  createCell,
  openCity,
  openCityTab,
  OTHER_CELL_ID,
  publishCell,
  serveCity,
} from '../../__tests__/support/city';
import {
  CHICAGO,
  CITY_CENTER,
  offsetNorth,
} from '../../__tests__/support/factories';
import {
  advanceTime,
  api,
  moveDevice,
  pressControl,
  withholdResponse,
} from '../../__tests__/support/testApp';
import {
  getCameraRegion,
  waitForCamera,
} from '../../__tests__/support/testMap';

const otherCell = createCell(4, { id: OTHER_CELL_ID });

function refetchCity(cells) {
  serveCity(cells);
  return advanceTime(5 * MINUTE_MS);
}

function listVertexCounts() {
  return screen
    .getAllByTestId('city-cell')
    .map(polygon => polygon.props.coordinates.length);
}

describe('the summary', () => {
  it('shows the sum of the cells’ post counts', async () => {
    await openCity([createCell(3), otherCell]);

    expect(screen.getByText('7 posts')).toBeOnTheScreen();
  });

  it('shows “All quiet” without cells', async () => {
    await openCity([]);

    expect(screen.getByText('All quiet')).toBeOnTheScreen();
  });

  it('shows “Far from any town” when place is null', async () => {
    await openCity([], { place: null });

    expect(screen.getByText('Far from any town')).toBeOnTheScreen();
  });

  it('shows manualPlace.name as the heading', async () => {
    const manualPlace = { ...CHICAGO, name: 'Cicero' };

    await openCity([], { preferences: { manualPlace } });

    expect(screen.getByRole('heading', { name: 'Cicero' })).toBeOnTheScreen();
  });

  it.each(['3 posts', 'Chicago'])(
    'hides “%s” while another city loads',
    async text => {
      await openCity([createCell(3)]);
      api.onGet('/city').reply(withholdResponse);
      api.onGet('/geocode').reply(withholdResponse);

      await moveDevice(offsetNorth(CITY_CENTER, 130_000));

      expect(screen.queryByText(text)).toBeNull();
    }
  );
});

describe('the polygons', () => {
  it.each([createCell(2), createCell(5, { id: OTHER_CELL_ID })])(
    'keep their paths after an event for $h3_cell',
    async cell => {
      await openCity([createCell(1), otherCell]);

      await publishCell(cell);

      expect(listVertexCounts()).toEqual([6, 6]);
    }
  );

  it('keep their paths after a response in another order', async () => {
    await openCity([createCell(1), otherCell]);

    await refetchCity([otherCell, createCell(1)]);

    expect(listVertexCounts()).toEqual([6, 6]);
  });

  it('keep a changed shade after a tab switch', async () => {
    await openCity([createCell(1)]);
    await refetchCity([createCell(12)]);
    await pressControl(/^Feed/);

    await openCityTab();

    expect(screen.getByTestId('city-cell').props.fillColor).toBe('#0B62E0cc');
  });
});

describe('the pulse', () => {
  it('is absent for the first response', async () => {
    await openCity([createCell(1)]);

    expect(screen.queryByTestId('city-pulse')).toBeNull();
  });

  it('plays on two cells concurrently', async () => {
    await openCity([]);
    await publishCell(createCell(1));

    await publishCell(otherCell);

    expect(screen.getAllByTestId('city-pulse')).toHaveLength(2);
  });

  it('plays again after a deletion and a new post', async () => {
    await openCity([]);
    await publishCell(createCell(1));
    await advanceTime(4_000);
    await publishCell(createCell(0));

    await publishCell(createCell(1, { ageMs: 0 }));

    expect(screen.getByTestId('city-pulse')).toHaveProp('tappable', false);
  });

  it('plays when a poll has a newer post at the same count', async () => {
    await openCity([createCell(1)]);

    await refetchCity([createCell(1, { ageMs: 0 })]);

    expect(screen.getByTestId('city-pulse')).toBeOnTheScreen();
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

  it('centers the pulse on a cell that crosses the antimeridian', async () => {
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

  it('zooms out to a city’s first post', async () => {
    await openCity([]);

    await publishCell(
      createCell(1, { center: offsetNorth(CITY_CENTER, 15_000) })
    );
    await waitForCamera();

    expect(getCameraRegion().latitudeDelta).toBeCloseTo(0.31);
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
