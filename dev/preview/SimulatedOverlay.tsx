import { type ReactNode, useRef } from 'react';
import { useStore } from 'zustand';
import { Bubble } from '../../src/components/Bubble';
import { CrosshairView } from '../../src/components/CrosshairView';
import { Icon } from '../../src/components/Icon';
import { OverlayPanel } from '../../src/overlay/OverlayPanel';
import type { Stores } from '../../src/stores/createStores';
import type { PanelPlacement } from '../../src/types/session';
import type { FakeDevice } from '../fakes/FakeDevice';

const UNLOCK_HOLD_MS = 2000;
const BAR_HEIGHTS = [8, 14, 26, 34, 22, 30, 18, 24, 12, 20, 28, 16, 10, 14, 8, 6];

interface SimulatedOverlayProps extends Pick<PanelPlacement, 'orientation'> {
  device: FakeDevice;
  stores: Stores;
}

/** The real panel, among sketches of the windows that Kotlin draws on a phone. */
export function SimulatedOverlay({
  device,
  stores,
  orientation,
}: SimulatedOverlayProps): ReactNode {
  const session = useStore(device.durable, state => state.session);
  const isPanelOpen = useStore(device.screen, state => state.isPanelOpen);
  const isRecording = useStore(device.capture.state, state => state.status === 'recording');
  if (!session?.live.hasOverlay) {
    return null;
  }
  const { switches } = session.live;
  const { preferences, bubblePosition } = session.config;
  const edge = bubblePosition.x < 50 ? 'left' : 'right';
  const areEdgesCovered = isPanelOpen && orientation === 'landscape';
  const isLocked = switches.touchLock || switches.idleMode;
  return (
    <>
      {switches.crosshair && <CrosshairView drawing={preferences.crosshair} />}
      {switches.meterInfo && !areEdgesCovered && (
        <p className="meter-strip" data-testid="meter-strip">
          <b>60</b> FPS est. <b>5.1/8</b> GB <b>76</b> % <b>36</b> °C
        </p>
      )}
      {switches.soundViz && !areEdgesCovered && (
        <div className="sound-bars" data-testid="sound-bars">
          {BAR_HEIGHTS.map((height, index) => (
            <span key={index} style={{ height }} />
          ))}
        </div>
      )}
      {isLocked && <TouchLock device={device} isIdle={switches.idleMode} />}
      {!isLocked && !isPanelOpen && (
        <button
          className={isRecording ? 'bubble recording' : 'bubble'}
          aria-label="Open game tools"
          style={{ [edge]: 6, top: `${bubblePosition.y}%`, translate: `0 -${bubblePosition.y}%` }}
          onClick={() => device.openPanel()}
        >
          <Bubble size={preferences.bubbleSizeDp} opacityPercent={preferences.bubbleOpacity} />
        </button>
      )}
      {isPanelOpen && (
        <>
          <div className="layer" onClick={() => device.screen.setState({ isPanelOpen: false })} />
          <div className={`panel-window ${orientation}`} style={{ [edge]: 0 }}>
            <OverlayPanel stores={stores} edge={edge} orientation={orientation} />
          </div>
        </>
      )}
    </>
  );
}

function TouchLock({ device, isIdle }: { device: FakeDevice; isIdle: boolean }): ReactNode {
  const holdTimer = useRef<number>(undefined);
  const cancelHold = (): void => window.clearTimeout(holdTimer.current);

  function startHold(): void {
    holdTimer.current = window.setTimeout(
      () => device.overlay.setSwitch(isIdle ? 'idleMode' : 'touchLock', false),
      UNLOCK_HOLD_MS,
    );
  }

  return (
    <div
      className={isIdle ? 'layer touch-lock idle' : 'layer touch-lock'}
      data-testid={isIdle ? 'idle-mode' : 'touch-lock'}
    >
      <button
        aria-label="Hold to unlock"
        onPointerDown={startHold}
        onPointerUp={cancelHold}
        onPointerLeave={cancelHold}
      >
        <Icon name="lock" color="text" size={26} />
      </button>
      <p>Hold to unlock</p>
    </div>
  );
}
