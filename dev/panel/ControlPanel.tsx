import './panel.css';

import { useEffect, useReducer, useState } from 'react';

import type { AppStore } from '@/store';

import type { Simulation } from '../simulation/simulation';
import { BellControls } from './BellControls';
import { PhoneControls } from './PhoneControls';
import { RiderControls } from './RiderControls';

const REFRESH_INTERVAL_MS = 300;

export function ControlPanel({
  simulation,
  store,
}: {
  simulation: Simulation;
  store: AppStore;
}) {
  const [isUnfolded, setIsUnfolded] = useState(false);
  // The simulation is mutable, so the panel re-reads it on a timer and after each input.
  const [, refresh] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <>
      <button
        className='panel-toggle'
        aria-expanded={isUnfolded}
        onClick={() => setIsUnfolded(!isUnfolded)}
      >
        Simulator
      </button>
      <aside className='panel' data-unfolded={isUnfolded} onChange={refresh}>
        <BellControls simulation={simulation} />
        <RiderControls
          rider={simulation.rider}
          isOnline={simulation.network.isConnected}
        />
        <PhoneControls simulation={simulation} store={store} />
      </aside>
    </>
  );
}
