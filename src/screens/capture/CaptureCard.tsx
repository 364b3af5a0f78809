import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CaptureThumbnail } from '../../components/CaptureThumbnail';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layoutStyles';
import { SpringPressable } from '../../components/SpringPressable';
import { sizes } from '../../constants/theme';
import type { CaptureFile } from '../../types/captureFile';
import { describeCapture, getCaptureTitle } from '../../utils/describeCapture';
import { formatBytes, formatTime } from '../../utils/format';

interface CaptureCardProps {
  capture: CaptureFile;
  width: number;
  onOpenMenu: (capture: CaptureFile) => void;
}

export const CaptureCard = memo(({ capture, width, onOpenMenu }: CaptureCardProps): ReactNode => (
  <View style={{ width }}>
    <CaptureThumbnail capture={capture} />
    <SpringPressable
      label={`Menu for ${describeCapture(capture)}`}
      onPress={() => onOpenMenu(capture)}
      style={styles.caption}
    >
      <View style={layout.fill}>
        <AppText variant="label" numberOfLines={1}>
          {getCaptureTitle(capture)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {`${formatTime(capture.createdAt)} · ${formatBytes(capture.sizeBytes)}`}
        </AppText>
      </View>
      <Icon name="dots-vertical" size={20} />
    </SpringPressable>
  </View>
));

const styles = StyleSheet.create({
  caption: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
});
