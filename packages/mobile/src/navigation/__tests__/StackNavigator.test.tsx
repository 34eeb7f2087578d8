import { screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';
import {
  device,
  pressControl,
  renderApp,
  triggerEvent,
} from '../../__tests__/support/testApp';

function pressNotification() {
  const [handlePress] = device.notifications.subscribeToPresses.mock.lastCall;
  return triggerEvent(() =>
    handlePress({ target_type: 'post', target_id: 'post-1' })
  );
}

function listPresentations() {
  return screen
    .UNSAFE_getAllByType(ScreenStackItem)
    .map(item => item.props.stackPresentation);
}

describe('the target of a pressed notification', () => {
  it('is pushed above the tabs', async () => {
    await renderApp();

    await pressNotification();

    expect(listPresentations()).toEqual(['push', 'push']);
  });

  it('is a full-screen modal above Compose', async () => {
    await renderApp();
    await pressControl('Post');

    await pressNotification();

    expect(listPresentations()).toEqual([
      'push',
      'fullScreenModal',
      'fullScreenModal',
    ]);
  });
});
