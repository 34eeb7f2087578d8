import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import MapView from 'react-native-maps';
import { GoogleMapView } from '../GoogleMapView';

jest.mock('react-native-maps', () => {
  const { Component, createElement } = require('react');
  class MockMapView extends Component {
    render() {
      return createElement('MapView', this.props);
    }
  }
  MockMapView.prototype.animateToRegion = jest.fn();
  return { __esModule: true, default: MockMapView, PROVIDER_GOOGLE: 'google' };
});

it('uses the Google provider', () => {
  render(<GoogleMapView testID="map" />);

  expect(screen.getByTestId('map')).toHaveProp('provider', 'google');
});

it('moves the camera through its ref', () => {
  const ref = createRef();
  const region = {
    latitude: 41.9,
    longitude: -87.7,
    latitudeDelta: 0.1,
    longitudeDelta: 0.1,
  };
  render(<GoogleMapView ref={ref} />);

  ref.current.animateToRegion(region, 300);

  expect(MapView.prototype.animateToRegion).toHaveBeenCalledWith(region, 300);
});

it('repeats a command with a duration of 0 when the running move ends', () => {
  const ref = createRef();
  const region = { latitude: 41.9, longitude: -87.7 };
  render(<GoogleMapView ref={ref} testID="map" />);
  fireEvent(screen.getByTestId('map'), 'regionChangeStart');
  ref.current.animateToRegion(region, 0);
  MapView.prototype.animateToRegion.mockClear();

  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', {}, {});

  expect(MapView.prototype.animateToRegion.mock.calls).toEqual([[region, 0]]);
});
