import { screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';
import { pressNotification } from '../../__tests__/support/alerts';
import { pressControl, renderApp } from '../../__tests__/support/testApp';

const TARGET = { target_type: 'post', target_id: 'post-1' };

function listPresentations() {
  return screen
    .UNSAFE_getAllByType(ScreenStackItem)
    .map(item => item.props.stackPresentation);
}

describe('the target of a pressed notification', () => {
  it('is pushed above the tabs', async () => {
    await renderApp();

    await pressNotification(TARGET);

    expect(listPresentations()).toEqual(['push', 'push']);
  });

  it('is a full-screen modal above Compose', async () => {
    await renderApp();
    await pressControl('Post');

    await pressNotification(TARGET);

    expect(listPresentations()).toEqual([
      'push',
      'fullScreenModal',
      'fullScreenModal',
    ]);
  });
});
