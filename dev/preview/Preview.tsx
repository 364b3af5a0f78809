import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { App } from '../../src/App';
import type { Stores } from '../../src/stores/createStores';
import type { ScenarioName } from '../data/scenarios';
import type { FakeDevice } from '../fakes/FakeDevice';
import { DeviceControls } from './DeviceControls';
import { SimulatedGame } from './SimulatedGame';
import { SimulatedOverlay } from './SimulatedOverlay';
import { SystemDialogView, SystemToast } from './SystemWindows';

const PHONE_SIZE = { width: 392, height: 850 };

interface PreviewProps {
  device: FakeDevice;
  stores: Stores;
  scenarioName: ScenarioName;
}

export function Preview({ device, stores, scenarioName }: PreviewProps): ReactNode {
  const viewport = useWindowDimensions();
  const { foregroundPackage, dialog } = useStore(device.screen);
  const [isRotated, setIsRotated] = useState(false);
  const isWideWindow = viewport.width >= 900 && viewport.height >= 500;
  const framedSize = isRotated
    ? { width: PHONE_SIZE.height, height: PHONE_SIZE.width }
    : { ...PHONE_SIZE, height: Math.min(PHONE_SIZE.height, viewport.height - 32) };
  const { width, height } = isWideWindow ? framedSize : viewport;
  const isGameInFront = foregroundPackage !== null;
  return (
    <>
      <main className={isWideWindow ? 'phone framed' : 'phone'} style={{ width, height }}>
        <div className={isGameInFront ? 'layer paused' : 'layer'} inert={dialog !== null}>
          <App stores={stores} />
        </div>
        {isGameInFront && (
          <div className="layer" inert={dialog !== null}>
            <SimulatedGame device={device} packageName={foregroundPackage} />
            {!dialog && (
              <SimulatedOverlay
                device={device}
                stores={stores}
                orientation={width > height ? 'landscape' : 'portrait'}
              />
            )}
          </div>
        )}
        <SystemToast device={device} />
        <SystemDialogView device={device} />
      </main>
      {isWideWindow && (
        <DeviceControls
          device={device}
          scenarioName={scenarioName}
          isRotated={isRotated}
          onRotate={setIsRotated}
        />
      )}
    </>
  );
}
