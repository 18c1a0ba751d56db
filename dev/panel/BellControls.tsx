import { useEffect } from 'react';

import type { Frame } from '@/bell/frames';

import { BellLightRing } from '../simulation/BellLightRing';
import type { Simulation } from '../simulation/simulation';
import { playBellSounds } from './bellSound';
import { Choice, Toggle } from './controls';

const LOG_LENGTH = 4;

const describeFrame = (frame: Frame): string =>
  Object.values(frame)
    .filter((value) => value !== null)
    .join(' · ');

export function BellControls({
  simulation: { bell, spokenPhrases },
}: {
  simulation: Simulation;
}) {
  useEffect(() => playBellSounds(bell), [bell]);
  const cues = bell.frames
    .filter(({ type }) => type !== 'bearing')
    .slice(-LOG_LENGTH);
  return (
    <section>
      <h2>Simulated bell: {bell.isConnected ? 'linked' : 'not linked'}</h2>
      <div className='bell'>
        <BellLightRing bell={bell} size={104} />
        <pre>{cues.map(describeFrame).join('\n') || 'No frames yet'}</pre>
      </div>
      <button onClick={() => bell.ring()}>Ring the bell</button>
      <Toggle
        label='In range'
        value={bell.isInRange}
        onChange={(isInRange) => bell.setInRange(isInRange)}
      />
      <Choice
        label='Charge, %'
        value={bell.batteryPct}
        options={[82, 40, 12]}
        onChange={(batteryPct) => bell.setBattery(batteryPct)}
      />
      <p>Voice: {spokenPhrases.at(-1) ?? 'silent so far'}</p>
    </section>
  );
}
