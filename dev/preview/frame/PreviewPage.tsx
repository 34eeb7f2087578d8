// The phone frame and the controls of the simulated device.

import { useState } from 'react';
import type { DeviceState } from '../../previewContract';
import { loadDeviceState, saveDeviceState } from '../device/deviceState';
import { AccountControls } from './AccountControls';
import { ChoiceRow } from './ChoiceRow';
import { ControlRow } from './ControlRow';
import { LocationControls } from './LocationControls';
import { NeighborControls } from './NeighborControls';
import { PHONE_SIZES, PhoneFrame } from './PhoneFrame';

export function PreviewPage() {
  const [phoneSize, setPhoneSize] = useState(PHONE_SIZES.medium);
  const [device, setDevice] = useState(loadDeviceState);
  const [launchCount, setLaunchCount] = useState(0);

  function updateDevice(changes: Partial<DeviceState>) {
    const nextDevice = { ...device, ...changes };
    saveDeviceState(nextDevice);
    setDevice(nextDevice);
  }

  function restartApp() {
    setLaunchCount(count => count + 1);
  }

  return (
    <main style={{ colorScheme: device.colorScheme ?? 'light dark' }}>
      <PhoneFrame key={launchCount} {...phoneSize} />
      <aside>
        <h1>
          <img src="/icon.svg" alt="" width={32} /> Hereabouts preview
        </h1>
        <AccountControls onTokenReplaced={restartApp} />
        <LocationControls device={device} onChange={updateDevice} />
        <NeighborControls position={device.position} />
        <section>
          <h2>Phone</h2>
          <ChoiceRow
            label="Size"
            choices={Object.values(PHONE_SIZES).map(size => [
              `${size.width} × ${size.height}`,
              size,
            ])}
            value={phoneSize}
            onChange={size => setPhoneSize(size)}
          />
          <ChoiceRow<DeviceState['colorScheme']>
            label="Appearance"
            choices={[
              ['Auto', null],
              ['Light', 'light'],
              ['Dark', 'dark'],
            ]}
            value={device.colorScheme}
            onChange={colorScheme => updateDevice({ colorScheme })}
          />
          <ChoiceRow
            label="Network"
            choices={[
              ['Online', false],
              ['Offline', true],
            ]}
            value={device.isOffline}
            onChange={isOffline => updateDevice({ isOffline })}
          />
          <ControlRow label="App">
            <button onClick={restartApp}>Restart</button>
          </ControlRow>
        </section>
      </aside>
    </main>
  );
}
