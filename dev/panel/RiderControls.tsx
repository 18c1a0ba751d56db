import { useEffect, useState } from 'react';

import type { Region, Schemas } from '@/api/types';
import { containsCoordinate } from '@/utils/geo';

import { previewOptions } from '../browser/previewOptions';
import type { RideSimulator } from '../simulation/RideSimulator';
import { Choice, Toggle } from './controls';

const NO_REGION = 'none';

function useServerRegions(isEnabled: boolean): Region[] {
  const [regions, setRegions] = useState<Region[]>([]);
  useEffect(() => {
    if (!isEnabled) return;
    fetch(`${previewOptions.apiUrl}/regions`)
      .then((response): Promise<Schemas['RegionList']> => response.json())
      .then((body) => setRegions(body.regions))
      .catch(() => setRegions([]));
  }, [isEnabled]);
  return regions;
}

export function RiderControls({
  rider,
  isOnline,
}: {
  rider: RideSimulator;
  isOnline: boolean;
}) {
  const { position } = rider;
  const regions = useServerRegions(isOnline && position !== null);
  const currentRegion = regions.find(
    ({ bbox }) => position && containsCoordinate(bbox, position),
  );

  function moveToRegion(name: string): void {
    rider.moveTo(
      regions.find((region) => region.name === name)?.center ?? {
        lat: 0,
        lon: 0,
      },
    );
  }

  return (
    <section>
      <h2>Simulated rider</h2>
      <button onClick={() => rider.missNextTurn()}>Miss the next turn</button>
      <Toggle
        label='Pedalling'
        value={!rider.isPaused}
        onChange={(isPedalling) => rider.configure({ isPaused: !isPedalling })}
      />
      <Choice
        label='Speed, km/h'
        value={rider.speedKmh}
        options={[12, 18, 25, 35]}
        onChange={(speedKmh) => rider.configure({ speedKmh })}
      />
      <Choice
        label='Fast-forward, times'
        value={rider.timeScale}
        options={[1, 2, 5, 10, 20]}
        onChange={(timeScale) => rider.configure({ timeScale })}
      />
      <Choice
        label='GPS noise, m'
        value={rider.noiseM}
        options={[0, 5, 15, 60]}
        onChange={(noiseM) => rider.configure({ noiseM })}
      />
      <Toggle
        label='GPS signal'
        value={rider.hasGpsSignal}
        onChange={(hasGpsSignal) => rider.configure({ hasGpsSignal })}
      />
      <Choice
        label='Region'
        value={currentRegion?.name ?? NO_REGION}
        options={[...regions.map(({ name }) => name), NO_REGION]}
        onChange={moveToRegion}
      />
    </section>
  );
}
