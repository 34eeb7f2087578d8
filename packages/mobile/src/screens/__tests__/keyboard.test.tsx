// Edge-to-edge Android does not resize the window for the keyboard, so an input
// stays visible only inside a view of react-native-keyboard-controller.

import { screen, within } from '@testing-library/react-native';
import { openProfile } from '../../__tests__/support/profile';
import {
  openPulse,
  openThread,
  question,
  respondWithThread,
} from '../../__tests__/support/pulse';
import { api, pressControl, renderApp } from '../../__tests__/support/testApp';

jest.mock('react-native-keyboard-controller', () => {
  const { ScrollView, View } = require('react-native');
  return {
    ...require('react-native-keyboard-controller/jest'),
    KeyboardAvoidingView: props => <View {...props} testID="keyboard-aware" />,
    KeyboardAwareScrollView: props => (
      <ScrollView {...props} testID="keyboard-aware" />
    ),
  };
});

const renderSignedOut = () => renderApp({ user: null });

beforeEach(() => {
  api.onGet('/questions').reply(200, { questions: [question] });
  respondWithThread();
});

it.each([
  ['E-mail address', renderSignedOut, ['Post']],
  ['Title', renderApp, ['Post']],
  ['Your question', openPulse, ['Ask']],
  ['Your answer', openThread, []],
  ['Handle', openProfile, ['Settings', /handle/i]],
  ['Type DELETE to confirm', openProfile, ['Settings', 'Delete my data']],
])(
  'renders the input "%s" inside a keyboard-aware view',
  async (label, openScreen, buttonNames) => {
    await openScreen();
    for (const name of buttonNames) await pressControl(name);

    const container = within(screen.getByTestId('keyboard-aware'));
    expect(container.getByLabelText(label)).toBeOnTheScreen();
  }
);
