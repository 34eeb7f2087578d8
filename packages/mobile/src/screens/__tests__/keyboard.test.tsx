// Edge-to-edge Android does not resize the window for the keyboard, so an input
// stays visible only inside a view of react-native-keyboard-controller.

import { fireEvent, screen, within } from '@testing-library/react-native';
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
    KeyboardStickyView: props => <View {...props} testID="keyboard-sticky" />,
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

describe('the action bar of Compose', () => {
  beforeEach(async () => {
    await renderApp();
    await pressControl('Post');
  });

  it('renders the Post button inside a view that follows the keyboard', () => {
    const bar = within(screen.getByTestId('keyboard-sticky'));

    expect(bar.getByRole('button', { name: 'Post' })).toBeOnTheScreen();
  });

  it('adds its height of 100 to the 48 points between input and keyboard', () => {
    fireEvent(screen.getByTestId('keyboard-sticky'), 'layout', {
      nativeEvent: { layout: { height: 100 } },
    });

    expect(screen.getByTestId('keyboard-aware').props.bottomOffset).toBe(148);
  });
});
