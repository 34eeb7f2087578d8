import { render, screen } from '@testing-library/react-native';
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
