import Share from 'react-native-share';
import { shareText } from '../share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

it('shares the text without treating a dismissal as an error', async () => {
  await shareText('Tacos on Damen');

  expect(Share.open).toHaveBeenCalledWith({
    message: 'Tacos on Damen',
    failOnCancel: false,
  });
});
