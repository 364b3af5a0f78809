import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { AppText } from '../components/AppText';
import { layout } from '../components/layoutStyles';
import { colors } from '../constants/theme';
import { NOT_AVAILABLE } from '../utils/format';

const WARNING_PERCENT = 90;

interface GaugeProps {
  label: string;
  percent: number | null;
}

export function Gauge({ label, percent }: GaugeProps): ReactNode {
  const fill = Math.round(percent ?? 0);
  const valueText = percent === null ? NOT_AVAILABLE : `${fill}%`;
  return (
    <View accessible role="img" aria-label={`${label} ${valueText}`}>
      {/* The animated variant renders in JavaScript on every frame, which takes CPU from the game. */}
      <CircularProgress
        size={84}
        width={6}
        rotation={0}
        fill={fill}
        tintColor={fill >= WARNING_PERCENT ? colors.warning : colors.accent}
        backgroundColor={colors.controlBorder}
      />
      <View style={[layout.decoration, layout.center]}>
        <AppText variant="heading" allowFontScaling={false}>
          {valueText}
        </AppText>
        <AppText variant="tile" color="textSecondary" allowFontScaling={false}>
          {label}
        </AppText>
      </View>
    </View>
  );
}
