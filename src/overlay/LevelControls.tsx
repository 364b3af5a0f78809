import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Slider } from '../components/Slider';
import { TextButton } from '../components/TextButton';
import { PERCENT_RANGE } from '../constants/limits';
import { sizes, spacing } from '../constants/theme';
import { TOOL_INFO } from '../constants/toolInfo';
import { useStores } from '../hooks/useStores';
import type { ToolMap } from '../types/tools';
import { NOT_AVAILABLE } from '../utils/format';

interface LevelControlsProps {
  tools: ToolMap;
}

export function LevelControls({ tools }: LevelControlsProps): ReactNode {
  const { panel, permissions } = useStores();
  const system = useStore(panel.state, state => state.system);
  return (
    <View>
      {tools.brightness && (
        <LevelRow
          tool="brightness"
          level={system?.brightness}
          isDisabled={!system?.canWrite}
          onChange={percent => panel.setBrightness(percent)}
        >
          {system?.canWrite === false && (
            <TextButton
              label="Grant"
              onPress={() => permissions.requestPermission('writeSettings')}
            />
          )}
          {system?.canWrite && tools.brightnessLock && (
            <IconButton
              icon={system.isBrightnessLocked ? 'lock' : 'lock-open-variant-outline'}
              label="Lock brightness"
              isOn={system.isBrightnessLocked}
              onPress={() => panel.setBrightnessLocked(!system.isBrightnessLocked)}
              style={styles.lock}
            />
          )}
        </LevelRow>
      )}
      {tools.volume && (
        <LevelRow
          tool="volume"
          level={system?.volume}
          onChange={percent => panel.setVolume(percent)}
        />
      )}
    </View>
  );
}

interface LevelRowProps extends PropsWithChildren {
  tool: 'brightness' | 'volume';
  /** Undefined before the first read, and null when the level is unreadable. */
  level: number | null | undefined;
  isDisabled?: boolean;
  onChange: (percent: number) => Promise<void>;
}

function LevelRow({ tool, level, isDisabled, onChange, children }: LevelRowProps): ReactNode {
  const { icon, label } = TOOL_INFO[tool];
  return (
    <View style={styles.row}>
      <Icon name={icon} color={isDisabled ? 'textMuted' : 'text'} />
      {typeof level === 'number' ? (
        <Slider
          label={label}
          value={level}
          range={PERCENT_RANGE}
          isDisabled={isDisabled}
          onDrag={onChange}
          onCommit={onChange}
        />
      ) : (
        <AppText variant="label" color="textMuted" style={styles.placeholder}>
          {level === null ? `${label} ${NOT_AVAILABLE}` : label}
        </AppText>
      )}
      <View style={styles.trailing}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.tiny,
  },
  placeholder: { flex: 1, paddingLeft: spacing.large },
  trailing: { minWidth: sizes.touchTarget },
  lock: { alignItems: 'flex-end', paddingRight: 2 },
});
