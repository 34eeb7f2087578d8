import Share from 'react-native-share';
import { shareText } from '../share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

it('calls Share.open with the text and failOnCancel: false', async () => {
  await shareText('Tacos on Damen');

  expect(Share.open).toHaveBeenCalledWith({
    message: 'Tacos on Damen',
    failOnCancel: false,
  });
});
