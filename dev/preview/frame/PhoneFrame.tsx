// The app in a phone's outline, scaled down when the window is too short for it.

import { useSyncExternalStore } from 'react';

export const PHONE_SIZES = {
  small: { width: 320, height: 568, cornerRadius: 18 },
  medium: { width: 390, height: 844, cornerRadius: 54 },
  large: { width: 430, height: 932, cornerRadius: 58 },
};

/** The bezel and the page's padding, above and below the screen. */
const VERTICAL_MARGIN_PX = 52;

function subscribeToResize(listener: () => void) {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

export function PhoneFrame({
  width,
  height,
  cornerRadius,
}: typeof PHONE_SIZES.medium) {
  const windowHeight = useSyncExternalStore(
    subscribeToResize,
    () => window.innerHeight
  );
  // Playwright miscalculates click positions inside a scaled iframe.
  const scale = navigator.webdriver
    ? 1
    : Math.min(1, (windowHeight - VERTICAL_MARGIN_PX) / height);

  return (
    <div
      className="phone"
      style={{
        width: width * scale,
        height: height * scale,
        borderRadius: cornerRadius * scale,
      }}
    >
      <iframe
        title="Hereabouts"
        src="/app.html"
        style={{ width, height, scale }}
      />
    </div>
  );
}
