import { useState } from 'react';

import type { LocationPermission } from '@/services/location';
import type { AppStore } from '@/store';
import { refreshLocationPermission } from '@/store/location/locationActions';

import { previewOptions } from '../browser/previewOptions';
import type { Simulation } from '../simulation/simulation';
import { Choice, Toggle } from './controls';

const PERMISSIONS: LocationPermission[] = [
  'undetermined',
  'denied',
  'blocked',
  'foreground',
  'background',
];

export function PhoneControls({
  simulation: { bell, location, network },
  store,
}: {
  simulation: Simulation;
  store: AppStore;
}) {
  const [codeText, setCodeText] = useState('');

  async function showLatestCode(): Promise<void> {
    const response = await fetch(
      `${previewOptions.mailCatcherUrl}/latest-code`,
    );
    const body: { code: string } = await response.json();
    setCodeText(response.ok ? body.code : 'No email has arrived yet');
  }

  function changePermission(permission: LocationPermission): void {
    location.setPermission(permission);
    void store.dispatch(refreshLocationPermission());
  }

  return (
    <section>
      <h2>Simulated phone</h2>
      <Toggle
        label='Airplane mode'
        value={!network.isConnected}
        onChange={(isAirplaneMode) => network.setOnline(!isAirplaneMode)}
      />
      <Choice
        label='Bluetooth'
        value={bell.bluetooth}
        options={['on', 'off', 'unauthorized']}
        onChange={(state) => bell.setBluetoothState(state)}
      />
      <Choice
        label='Location permission'
        value={location.permission}
        options={PERMISSIONS}
        onChange={changePermission}
      />
      <button onClick={showLatestCode}>Read the latest emailed code</button>
      <output>{codeText}</output>
    </section>
  );
}
