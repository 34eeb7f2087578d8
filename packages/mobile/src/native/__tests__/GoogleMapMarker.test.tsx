import { render, screen } from '@testing-library/react-native';
import { GoogleMapMarker } from '../GoogleMapMarker';

jest.mock('react-native-maps', () => ({ Marker: 'Marker' }));

it("keeps its press from reaching the map's onPress", () => {
  render(
    <GoogleMapMarker
      testID="marker"
      coordinate={{ latitude: 41.9, longitude: -87.7 }}
    />
  );

  expect(screen.getByTestId('marker')).toHaveProp('stopPropagation', true);
});
