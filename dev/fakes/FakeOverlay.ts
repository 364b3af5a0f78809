import type { OverlayService } from '../../src/services/OverlayService';
import type {
  LiveSession,
  OverlayState,
  SessionConfig,
  SessionSummary,
} from '../../src/types/session';
import type { SessionSwitch } from '../../src/types/tools';
import type { DeviceStores, DurableState } from './deviceState';
import { createCodedError, FakeEmitter, requireApp, watchValue } from './support';

function getOverlayState({ session }: DurableState): OverlayState {
  return { session: session?.live ?? null };
}

/** A session is active at once and ends only on request. The real rules are in android/core. */
export class FakeOverlay {
  readonly service: OverlayService;
  private readonly sessionActive = new FakeEmitter<LiveSession>();
  private readonly sessionEnded = new FakeEmitter<SessionSummary>();
  private readonly serviceDied = new FakeEmitter<SessionSummary>();

  constructor(private readonly device: DeviceStores) {
    const { durable, screen } = device;
    this.service = {
      startSession: async config => this.startSession(config),
      endSession: async () => this.endSession(),
      getState: async () => getOverlayState(durable.getState()),
      setSwitch: async (name, isOn) => this.setSwitch(name, isOn),
      updatePreferences: async preferences =>
        durable.setState(({ session }) => ({
          session: session && { ...session, config: { ...session.config, preferences } },
        })),
      closePanel: async () => screen.setState({ isPanelOpen: false }),
      showMessage: async hudMessage => screen.setState({ hudMessage }),
      getEndedSessions: async () => durable.getState().endedSessions,
      acknowledgeSession: async sessionId =>
        durable.setState(({ endedSessions }) => ({
          endedSessions: endedSessions.filter(summary => summary.sessionId !== sessionId),
        })),
      onStateChanged: watchValue(durable, getOverlayState),
      onSessionActive: this.sessionActive.subscribe,
      onSessionEnded: this.sessionEnded.subscribe,
      onServiceDied: this.serviceDied.subscribe,
    };
  }

  /** `overrides` scripts the summary, such as its reason or play intervals. */
  endSession(overrides: Partial<SessionSummary> = {}): void {
    const { session, endedSessions } = this.device.durable.getState();
    if (!session) {
      return;
    }
    const summary: SessionSummary = {
      sessionId: session.live.sessionId,
      state: 'ended',
      reason: 'user',
      endedAtMs: Date.now(),
      playIntervals: [{ startMs: session.live.startedAtMs, endMs: Date.now() }],
      batteryUsedPct: 1,
      peakBatteryTempC: 36.2,
      bubblePosition: null,
      ...overrides,
    };
    this.device.screen.setState({ isPanelOpen: false });
    this.device.durable.setState({
      session: null,
      system: session.systemAtStart,
      endedSessions: [...endedSessions, summary],
    });
    (summary.reason === 'serviceDied' ? this.serviceDied : this.sessionEnded).emit(summary);
  }

  setSwitch(name: SessionSwitch, isOn: boolean): void {
    const { session } = this.device.durable.getState();
    if (!session) {
      throw createCodedError('NO_SESSION');
    }
    const live = { ...session.live, switches: { ...session.live.switches, [name]: isOn } };
    this.device.durable.setState({ session: { ...session, live } });
    if (live.switches.touchLock || live.switches.idleMode) {
      this.device.screen.setState({ isPanelOpen: false });
    }
  }

  private startSession(config: SessionConfig): void {
    const { sessionId, packageName, gameLabel, hasOverlay } = config;
    requireApp(this.device, packageName);
    this.endSession({ reason: 'replaced' });
    const { system, permissions } = this.device.durable.getState();
    const live: LiveSession = {
      sessionId,
      packageName,
      gameLabel,
      state: 'active',
      startedAtMs: Date.now(),
      hasOverlay,
      switches: { ...config.hudLayers, touchLock: false, rotationLock: false, idleMode: false },
    };
    this.device.durable.setState({
      session: { live, config, systemAtStart: system },
      system: {
        ...system,
        brightness: (permissions.writeSettings ? config.brightness : null) ?? system.brightness,
        volume: config.volume ?? system.volume,
        isHapticOn: system.isHapticOn && !(config.disablesHaptics && permissions.writeSettings),
        isDoNotDisturbOn: config.enablesDoNotDisturb && permissions.doNotDisturb,
      },
    });
    this.device.screen.setState({ foregroundPackage: packageName });
    this.sessionActive.emit(live);
  }
}
