import { clear } from 'idb-keyval';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { PERMISSION_INFO } from '../../src/constants/permissionInfo';
import { stopReasonSchema } from '../../src/types/capture';
import type { Permission } from '../../src/types/permissions';
import { type ScenarioName, SCENARIOS } from '../data/scenarios';
import type { FakeDevice } from '../fakes/FakeDevice';

const CONDITIONS = [
  ['isAirplaneMode', 'Airplane mode'],
  ['isStorageLow', 'Low storage'],
  ['isOtherVpnActive', 'Another VPN connected'],
  ['isAppListVisible', 'App list visible'],
] as const;

interface DeviceControlsProps {
  device: FakeDevice;
  scenarioName: ScenarioName;
  isRotated: boolean;
  onRotate: (isRotated: boolean) => void;
}

export function DeviceControls({
  device,
  scenarioName,
  isRotated,
  onRotate,
}: DeviceControlsProps): ReactNode {
  const state = useStore(device.durable);
  const { brightness, volume, isDoNotDisturbOn } = state.system;
  return (
    <aside className="controls" aria-label="Device controls">
      <fieldset>
        <legend>Scenario</legend>
        <select
          aria-label="Scenario"
          value={scenarioName}
          onChange={event => (window.location.search = `scenario=${event.target.value}`)}
        >
          {Object.keys(SCENARIOS).map(name => (
            <option key={name}>{name}</option>
          ))}
        </select>
        <button onClick={() => clear().then(() => window.location.reload())}>Reset data</button>
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        <p>{`Screen ${brightness} · media ${volume} · DND ${isDoNotDisturbOn ? 'on' : 'off'}`}</p>
        <Checkbox label="Rotated" isChecked={isRotated} onChange={onRotate} />
        {CONDITIONS.map(([key, label]) => (
          <Checkbox
            key={key}
            label={label}
            isChecked={state[key]}
            onChange={isOn => device.changeOutsideApp({ [key]: isOn })}
          />
        ))}
        <Checkbox
          label="Strict Private DNS"
          isChecked={state.privateDnsHost !== null}
          onChange={isOn =>
            device.changeOutsideApp({ privateDnsHost: isOn ? 'dns.example' : null })
          }
        />
        <select
          aria-label="Uninstall"
          value=""
          onChange={event => device.uninstallApp(event.target.value)}
        >
          <option value="">Uninstall…</option>
          {state.installedApps
            .filter(app => app.isGame)
            .map(({ packageName }) => (
              <option key={packageName}>{packageName}</option>
            ))}
        </select>
      </fieldset>
      <fieldset>
        <legend>Granted</legend>
        {(Object.keys(PERMISSION_INFO) as Permission[]).map(permission => (
          <Checkbox
            key={permission}
            label={permission}
            isChecked={state.permissions[permission]}
            onChange={isOn => device.setPermissions({ [permission]: isOn })}
          />
        ))}
      </fieldset>
      <EventControls device={device} />
    </aside>
  );
}

/** Each group appears while its subject is running. */
function EventControls({ device }: { device: FakeDevice }): ReactNode {
  const { session, pinnedPackages } = useStore(device.durable);
  const isRecording = useStore(device.capture.state, state => state.status === 'recording');
  const isVpnOn = useStore(device.vpn.state, state => state.status === 'on');
  return (
    <>
      {session && (
        <fieldset>
          <legend>Session notification</legend>
          <button onClick={() => device.overlay.endSession({ reason: 'notification' })}>End</button>
          <button onClick={() => device.overlay.endSession({ reason: 'serviceDied' })}>
            Kill service
          </button>
        </fieldset>
      )}
      {isRecording && (
        <fieldset>
          <legend>Finish the video with</legend>
          {stopReasonSchema.options.map(reason => (
            <button key={reason} onClick={() => device.capture.stopRecording(reason)}>
              {reason}
            </button>
          ))}
          <button onClick={() => device.capture.failRecording('ENCODER_FAILED')}>
            ENCODER_FAILED
          </button>
        </fieldset>
      )}
      {isVpnOn && (
        <fieldset>
          <legend>Close the tunnel with</legend>
          <button onClick={() => device.vpn.stopTunnel('revoked')}>revoked</button>
          <button onClick={() => device.vpn.stopTunnel('serverUnreachable')}>
            serverUnreachable
          </button>
        </fieldset>
      )}
      {pinnedPackages.length > 0 && (
        <fieldset>
          <legend>Pinned shortcuts</legend>
          {pinnedPackages.map(packageName => (
            <button key={packageName} onClick={() => device.tapShortcut(packageName)}>
              {packageName}
            </button>
          ))}
        </fieldset>
      )}
    </>
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactNode {
  return (
    <label>
      <input
        type="checkbox"
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}
