import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PermissionHint } from '../../components/PermissionHint';
import { Slider } from '../../components/Slider';
import { SpringPressable } from '../../components/SpringPressable';
import { Toggle } from '../../components/Toggle';
import { INITIAL_LEVEL_PERCENT, PERCENT_RANGE } from '../../constants/limits';
import { sizes, spacing } from '../../constants/theme';
import { TOOL_INFO } from '../../constants/toolInfo';
import { useSetting } from '../../hooks/useSetting';
import type { Permission } from '../../types/permissions';

interface DefaultLevelRowProps {
  tool: 'brightness' | 'volume';
  setting: 'defaultBrightness' | 'defaultVolume';
  requiredPermission?: Permission;
}

export function DefaultLevelRow({
  tool,
  setting,
  requiredPermission,
}: DefaultLevelRowProps): ReactNode {
  const [level, saveLevel] = useSetting(setting);
  const { icon, label } = TOOL_INFO[tool];
  const isSet = level !== null;
  return (
    <>
      <View style={styles.row}>
        <Icon name={icon} />
        {isSet ? (
          <Slider
            label={`Default ${tool}`}
            value={level}
            range={PERCENT_RANGE}
            onCommit={saveLevel}
          />
        ) : (
          <AppText variant="row" color="textSecondary" style={styles.text}>
            {`${label} stays as it is`}
          </AppText>
        )}
        <SpringPressable
          role="switch"
          label={`Set ${tool}`}
          aria-checked={isSet}
          onPress={() => saveLevel(isSet ? null : INITIAL_LEVEL_PERCENT)}
          style={styles.toggle}
        >
          <Toggle isOn={isSet} />
        </SpringPressable>
      </View>
      {isSet && requiredPermission && <PermissionHint permission={requiredPermission} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, paddingLeft: 12 },
  toggle: { height: sizes.touchTarget, justifyContent: 'center', paddingLeft: spacing.medium },
});
