import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layoutStyles';
import { SpringPressable } from '../../components/SpringPressable';
import { colors, motion, radii, sizes } from '../../constants/theme';
import { TileLabel } from './TileLabel';

interface AddTileProps {
  onPress: () => void;
}

export function AddTile({ onPress }: AddTileProps): ReactNode {
  return (
    <Sortable.Handle mode="fixed-order">
      <SpringPressable label="Add Games" onPress={onPress} pressedScale={motion.tilePressScale}>
        <View style={[layout.center, styles.outline]}>
          <Icon name="plus" color="accent" size={28} />
        </View>
        <TileLabel text="Add Games" />
      </SpringPressable>
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  outline: {
    alignSelf: 'center',
    width: sizes.tileIcon,
    height: sizes.tileIcon,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
});
