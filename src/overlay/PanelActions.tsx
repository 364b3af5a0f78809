import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { SpringPressable } from '../components/SpringPressable';
import {
  type ColorName,
  colors,
  COMPACT_FONT_SCALE,
  radii,
  sizes,
  spacing,
} from '../constants/theme';
import { useStores } from '../hooks/useStores';
import { isRecordingStatus } from '../types/capture';
import type { IconName } from '../types/iconName';
import { formatVideoLength } from '../utils/format';

interface PanelActionsProps {
  offersCapture: boolean;
  onRecord: () => void;
}

export function PanelActions({ offersCapture, onRecord }: PanelActionsProps): ReactNode {
  const { capture, sessions } = useStores();
  const { status, progress } = useStore(capture.state);
  const isRecording = isRecordingStatus(status);
  return (
    <View style={styles.footer}>
      {isRecording && offersCapture && (
        <AppText
          variant="caption"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          Screenshot is off while you record
        </AppText>
      )}
      <View style={styles.row}>
        {offersCapture && (
          <PanelAction
            icon="camera-outline"
            label="Screenshot"
            isDisabled={isRecording}
            onPress={() => capture.takeScreenshot('panel')}
          />
        )}
        {isRecording && (
          <PanelAction
            icon="stop"
            iconColor="error"
            label={`Stop ${formatVideoLength(progress.seconds)}`}
            onPress={() => capture.stopRecording()}
          />
        )}
        {!isRecording && offersCapture && (
          <PanelAction icon="record-circle-outline" label="Record" onPress={onRecord} />
        )}
        <PanelAction
          icon="power"
          label="End session"
          isDestructive
          onPress={() => sessions.endSession()}
        />
      </View>
    </View>
  );
}

interface PanelActionProps {
  icon: IconName;
  iconColor?: ColorName;
  label: string;
  isDisabled?: boolean;
  isDestructive?: boolean;
  onPress: () => void;
}

/** Narrower than Button, so that three fit in one row. */
function PanelAction({
  icon,
  iconColor,
  label,
  isDisabled,
  isDestructive,
  onPress,
}: PanelActionProps): ReactNode {
  const enabledColor = isDestructive ? 'error' : 'text';
  const color = isDisabled ? 'textMuted' : enabledColor;
  return (
    <SpringPressable
      label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.action, isDestructive && styles.destructive]}
    >
      <Icon name={icon} color={iconColor ?? color} size={18} />
      <AppText
        variant="detail"
        color={color}
        isCentered
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.tiny, paddingTop: spacing.medium },
  row: { flexDirection: 'row', gap: spacing.small },
  action: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 6,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.control,
  },
  destructive: { borderStyle: 'dashed', borderColor: colors.error, backgroundColor: colors.card },
  label: { fontWeight: '700' },
});
