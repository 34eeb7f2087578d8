import { PortalProvider } from '@gorhom/portal';
import { render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Platform, Text } from 'react-native';
import { ModalOverlayProvider } from '../../../context/ModalOverlayContext';
import { WindowOverlay } from '../WindowOverlay';

function Wrapper({ children }) {
  return (
    <PortalProvider>
      <ModalOverlayProvider>
        <Text>Screen</Text>
        {children}
      </ModalOverlayProvider>
    </PortalProvider>
  );
}

function MountReporter({ onMount }) {
  useEffect(() => void onMount(), [onMount]);
  return null;
}

afterEach(() => jest.restoreAllMocks());

it('does not remount an overlay when an earlier one closes', () => {
  const onMount = jest.fn();
  const toast = <WindowOverlay key="toast" isModal={false} />;
  const sheet = (
    <WindowOverlay key="sheet" isModal>
      <MountReporter onMount={onMount} />
    </WindowOverlay>
  );
  render([toast, sheet], { wrapper: Wrapper });

  screen.rerender([sheet]);

  expect(onMount).toHaveBeenCalledTimes(1);
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    render(<WindowOverlay isModal />, { wrapper: Wrapper });
  });

  it('hides the screens under a modal overlay from TalkBack', () => {
    expect(screen.queryByText('Screen')).toBeNull();
  });

  it('exposes the screens again when the overlay closes', () => {
    screen.rerender(null);

    expect(screen.getByText('Screen')).toBeOnTheScreen();
  });
});
