import { act, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { ScenarioName } from '../dev/data/scenarios';
import type { FakeDevice } from '../dev/fakes/FakeDevice';
import { App } from '../src/App';
import { OverlayPanel } from '../src/overlay/OverlayPanel';
import { createStores, type Stores } from '../src/stores/createStores';
import { createTestDevice, restartDevice } from './createTestDevice';
import type { TestApp } from './startStores';

const FRAME_MS = 16;

interface RootsProps {
  device: FakeDevice;
  stores: Stores;
}

/** Both React roots. Queries see only the one that a player would see. */
function Roots({ device, stores }: RootsProps): ReactNode {
  return (
    <>
      <AppWindow device={device}>
        <App stores={stores} />
      </AppWindow>
      <PanelWindow device={device} stores={stores} />
    </>
  );
}

function AppWindow({ device, children }: { device: FakeDevice; children: ReactNode }): ReactNode {
  const isCovered = useStore(device.screen, state => state.foregroundPackage !== null);
  return <View aria-hidden={isCovered}>{children}</View>;
}

function PanelWindow({ device, stores }: RootsProps): ReactNode {
  const isOpen = useStore(device.screen, state => state.isPanelOpen);
  return isOpen && <OverlayPanel stores={stores} edge="left" orientation="landscape" />;
}

/** Runs `action`, then lets the promises and the renders that it started finish. */
export async function runAndSettle(action: () => unknown, durationMs = FRAME_MS): Promise<void> {
  await act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(0);
  });
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the app on `device`, as index.js does on a phone. */
export async function renderApp(device: FakeDevice): Promise<Stores> {
  const stores = createStores(device.services);
  render(<Roots device={device} stores={stores} />);
  await runAndSettle(() => stores.app.startApp());
  return stores;
}

export async function renderScenario(scenario: ScenarioName): Promise<TestApp> {
  const device = await createTestDevice(scenario);
  return { device, stores: await renderApp(device) };
}

/** Ends the app's process and starts a new one on the same phone. */
export async function restartApp(device: FakeDevice): Promise<void> {
  screen.unmount();
  await renderApp(restartDevice(device));
}

/** Opens the panel of the live session, with no app screen mounted. */
export async function renderPanel(app: TestApp): Promise<void> {
  render(<PanelWindow {...app} />, { wrapper: View });
  await runAndSettle(() => app.device.openPanel());
}
