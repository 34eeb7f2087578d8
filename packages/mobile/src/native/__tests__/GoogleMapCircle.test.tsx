import { render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';
import { GoogleMapCircle } from '../GoogleMapCircle';

jest.mock('react-native-maps', () => ({ Circle: 'Circle' }));

it.each([
  ['ios', 1.5],
  ['android', 4.5],
])('passes a 1.5 pt stroke to %s as %d at a density of 3', (os, expected) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

  render(<GoogleMapCircle testID="circle" strokeWidth={1.5} />);

  expect(screen.getByTestId('circle')).toHaveProp('strokeWidth', expected);
});
