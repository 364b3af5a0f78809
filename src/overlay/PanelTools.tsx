import { memo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Grid } from '../components/Grid';
import { ToolTile } from '../components/ToolTile';
import { TOOL_INFO } from '../constants/toolInfo';
import { useSetting } from '../hooks/useSetting';
import { useStores } from '../hooks/useStores';
import type { SessionSwitch, ToolKey, ToolMap } from '../types/tools';

type SwitchTool = SessionSwitch & ToolKey;

interface PanelToolsProps {
  sessionId: string;
  tools: ToolMap;
}

export function PanelTools({ sessionId, tools }: PanelToolsProps): ReactNode {
  function renderSwitch(tool: SwitchTool): ReactNode {
    return tools[tool] && <SwitchTile tool={tool} />;
  }

  return (
    <Grid>
      {renderSwitch('meterInfo')}
      {tools.gStats && <StatsTile />}
      {renderSwitch('crosshair')}
      {renderSwitch('touchLock')}
      {renderSwitch('rotationLock')}
      {renderSwitch('soundViz')}
      {tools.netOptimizer && <OptimizerTile sessionId={sessionId} />}
      {tools.haptic && <HapticTile />}
      {/* With the slider, the lock sits beside it instead. */}
      {tools.brightnessLock && !tools.brightness && <BrightnessLockTile />}
    </Grid>
  );
}

const SwitchTile = memo(({ tool }: { tool: SwitchTool }): ReactNode => {
  const { panel, sessions } = useStores();
  const isOn = useStore(sessions.state, state => state.session?.switches[tool] === true);
  return (
    <ToolTile {...TOOL_INFO[tool]} isOn={isOn} onChange={value => panel.setSwitch(tool, value)} />
  );
});

const StatsTile = memo((): ReactNode => {
  const [isExpanded, saveExpanded] = useSetting('showsStatsCard');
  return <ToolTile {...TOOL_INFO.gStats} isOn={isExpanded} onChange={saveExpanded} />;
});

const OptimizerTile = memo(({ sessionId }: { sessionId: string }): ReactNode => {
  const { vpn, dns } = useStores();
  const activeName = useStore(vpn.state, state => state.serverName);
  const isOn = useStore(vpn.state, state => state.status !== 'off');
  const selectedName = useStore(dns.state, state => state.selectedProfile.name);
  return (
    <ToolTile
      {...TOOL_INFO.netOptimizer}
      caption={activeName ?? selectedName}
      isOn={isOn}
      onChange={value => vpn.switchTunnel(value, 'panel', sessionId)}
    />
  );
});

const HapticTile = memo((): ReactNode => {
  const { panel } = useStores();
  const isOn = useStore(panel.state, state => state.system?.isHapticOn === true);
  return <ToolTile {...TOOL_INFO.haptic} isOn={isOn} onChange={value => panel.setHaptics(value)} />;
});

const BrightnessLockTile = memo((): ReactNode => {
  const { panel } = useStores();
  const isOn = useStore(panel.state, state => state.system?.isBrightnessLocked === true);
  return (
    <ToolTile
      {...TOOL_INFO.brightnessLock}
      isOn={isOn}
      onChange={value => panel.setBrightnessLocked(value)}
    />
  );
});
