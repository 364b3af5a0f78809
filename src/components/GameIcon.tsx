import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ICON_RADIUS_RATIO } from '../constants/theme';
import { useStores } from '../hooks/useStores';
import { FallbackImage } from './FallbackImage';

interface GameIconProps {
  uri: string | null | undefined;
  size: number;
  isGreyedOut?: boolean;
}

export function GameIcon({ uri = null, size, isGreyedOut }: GameIconProps): ReactNode {
  const { games } = useStores();
  return (
    <FallbackImage
      uri={uri}
      fallbackIcon="controller"
      subscribeToRetry={games.state.subscribe}
      style={[
        { width: size, height: size, borderRadius: size * ICON_RADIUS_RATIO },
        isGreyedOut && styles.greyedOut,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  greyedOut: { opacity: 0.45, filter: 'grayscale(1)' },
});
