import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { layout } from '../components/layoutStyles';
import { SpringPressable } from '../components/SpringPressable';
import { colors, COMPACT_FONT_SCALE, motion, radii, spacing } from '../constants/theme';
import { useScreenLayout } from '../hooks/useScreenLayout';
import type { IconName } from '../types/iconName';
import type { TabRoutes } from '../types/routes';
import { EdgeFade } from './EdgeFade';

const TABS: { name: keyof TabRoutes; label: string; icon: IconName }[] = [
  { name: 'Home', label: 'Games', icon: 'gamepad-variant' },
  { name: 'GameMode', label: 'Game Mode', icon: 'lightning-bolt' },
  { name: 'Capture', label: 'Capture', icon: 'record-circle-outline' },
  { name: 'Settings', label: 'Settings', icon: 'cog-outline' },
];

export function Dock({ state, navigation }: BottomTabBarProps): ReactNode {
  const { dockHeight, dockBottom, dockTop, contentWidth, isLandscape } = useScreenLayout();
  const width = Math.min(contentWidth, isLandscape ? 500 : 332);
  const selectedRoute = state.routes[state.index];

  /** `useScrollToTop` listens to this event. */
  function reselectTab(): void {
    navigation.emit({ type: 'tabPress', target: selectedRoute.key, canPreventDefault: true });
  }

  return (
    <>
      <EdgeFade height={dockTop + spacing.gutter} />
      <View
        role="tablist"
        style={[
          styles.dock,
          { width, height: dockHeight, bottom: dockBottom },
          isLandscape && styles.lowDock,
        ]}
      >
        {TABS.map(({ name, label, icon }) => {
          const isSelected = selectedRoute.name === name;
          const color = isSelected ? 'accent' : 'textMuted';
          return (
            <SpringPressable
              key={name}
              role="tab"
              label={label}
              aria-selected={isSelected}
              onPress={isSelected ? reselectTab : () => navigation.navigate(name)}
              pressedScale={motion.tilePressScale}
              style={[
                layout.center,
                styles.tab,
                isLandscape && layout.row,
                isSelected && layout.selected,
              ]}
            >
              <Icon name={icon} color={color} size={24} />
              <AppText
                variant="tile"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {label}
              </AppText>
            </SpringPressable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    padding: 6,
    borderRadius: radii.dock,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.sheet,
  },
  lowDock: { padding: spacing.tiny },
  tab: { flexGrow: 1, minWidth: 60, gap: 2, borderRadius: radii.dock - 6 },
});
