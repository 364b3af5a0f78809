import { memo, type ReactNode } from 'react';
import { Card } from '../../components/Card';
import { TOOL_INFO } from '../../constants/toolInfo';
import { useStores } from '../../hooks/useStores';
import type { GameEntry } from '../../types/game';
import { TOOL_KEYS, type ToolKey, type ToolMap } from '../../types/tools';
import { SwitchOverrideRow } from './SwitchOverrideRow';

interface ToolOverridesProps {
  game: GameEntry;
  appliedTools: ToolMap;
}

export function ToolOverrides({ game, appliedTools }: ToolOverridesProps): ReactNode {
  return (
    <Card>
      {TOOL_KEYS.map(tool => (
        <ToolOverride
          key={tool}
          gameId={game.id}
          tool={tool}
          override={game.toolOverrides[tool]}
          isOn={appliedTools[tool]}
        />
      ))}
    </Card>
  );
}

interface ToolOverrideProps {
  gameId: string;
  tool: ToolKey;
  override: boolean | undefined;
  isOn: boolean;
}

const ToolOverride = memo(({ gameId, tool, ...values }: ToolOverrideProps): ReactNode => {
  const { games } = useStores();
  return (
    <SwitchOverrideRow
      {...TOOL_INFO[tool]}
      {...values}
      onChange={override => games.saveToolOverrides(gameId, { [tool]: override })}
    />
  );
});
