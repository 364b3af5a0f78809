import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Grid } from '../../components/Grid';
import { SectionLabel } from '../../components/SectionLabel';
import { ToolTile } from '../../components/ToolTile';
import { TOOL_INFO } from '../../constants/toolInfo';
import { useSetting } from '../../hooks/useSetting';
import { useStores } from '../../hooks/useStores';
import { TOOL_KEYS, type ToolKey } from '../../types/tools';

export function ToolToggles(): ReactNode {
  return (
    <>
      <ToolCount />
      <Grid>
        {TOOL_KEYS.map(tool => (
          <ToolToggle key={tool} tool={tool} />
        ))}
      </Grid>
    </>
  );
}

function ToolCount(): ReactNode {
  const [tools] = useSetting('tools');
  const offeredCount = TOOL_KEYS.filter(tool => tools[tool]).length;
  return <SectionLabel title={`In-game tools · ${offeredCount} of ${TOOL_KEYS.length}`} />;
}

function ToolToggle({ tool }: { tool: ToolKey }): ReactNode {
  const { settings } = useStores();
  const isOffered = useStore(settings.state, state => state.settings.tools[tool]);
  return (
    <ToolTile
      {...TOOL_INFO[tool]}
      isOn={isOffered}
      onChange={isOn => settings.saveTool(tool, isOn)}
    />
  );
}
