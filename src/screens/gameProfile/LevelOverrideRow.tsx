import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../components/layoutStyles';
import { Slider } from '../../components/Slider';
import { INITIAL_LEVEL_PERCENT, PERCENT_RANGE } from '../../constants/limits';
import { TOOL_INFO } from '../../constants/toolInfo';
import { OverrideRow } from './OverrideRow';

interface LevelOverrideRowProps {
  tool: 'brightness' | 'volume';
  override: number | null | undefined;
  appliedLevel: number | null;
  onChange: (override: number | null | undefined) => Promise<unknown>;
}

export function LevelOverrideRow({
  tool,
  override,
  appliedLevel,
  onChange,
}: LevelOverrideRowProps): ReactNode {
  return (
    <>
      <OverrideRow
        {...TOOL_INFO[tool]}
        segments={[
          { value: appliedLevel ?? INITIAL_LEVEL_PERCENT, label: 'Set' },
          { value: null, label: 'Keep' },
        ]}
        override={override}
        appliedText={appliedLevel === null ? 'as it is' : String(appliedLevel)}
        onChange={onChange}
      />
      {typeof override === 'number' && (
        <View style={layout.row}>
          <Slider
            label={`${TOOL_INFO[tool].label} for this game`}
            value={override}
            range={PERCENT_RANGE}
            onCommit={onChange}
          />
        </View>
      )}
    </>
  );
}
