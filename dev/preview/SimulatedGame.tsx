import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { Scenery } from '../../src/components/Scenery';
import type { FakeDevice } from '../fakes/FakeDevice';

interface SimulatedGameProps {
  device: FakeDevice;
  packageName: string;
}

/** Counts the taps that reach it, which shows what the overlay lets through. */
export function SimulatedGame({ device, packageName }: SimulatedGameProps): ReactNode {
  const label = useStore(
    device.durable,
    state => state.installedApps.find(app => app.packageName === packageName)?.label,
  );
  const [tapCount, setTapCount] = useState(0);
  return (
    <>
      <div className="layer" data-testid="simulated-game" onClick={() => setTapCount(tapCount + 1)}>
        <Scenery />
        <p className="game-caption">{`${label} (simulated) · Taps: ${tapCount}`}</p>
      </div>
      <button className="game-exit" onClick={() => device.returnToApp()}>
        Leave game
      </button>
    </>
  );
}
