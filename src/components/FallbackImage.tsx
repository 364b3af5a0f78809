import { type ReactNode, useEffect, useState } from 'react';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors } from '../constants/theme';
import type { Unsubscribe } from '../services/Subscribe';
import type { IconName } from '../types/iconName';
import { Icon } from './Icon';
import { layout } from './layoutStyles';

interface FallbackImageProps {
  uri: string | null;
  /** Shown while `uri` is null or when its file cannot be read. */
  fallbackIcon: IconName;
  /** Subscribes to the events after which an unreadable file may exist again. */
  subscribeToRetry?: (retry: () => void) => Unsubscribe;
  style: StyleProp<ViewStyle>;
}

export function FallbackImage({
  uri,
  fallbackIcon,
  subscribeToRetry,
  style,
}: FallbackImageProps): ReactNode {
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const hasImage = uri !== null && uri !== failedUri;
  useEffect(
    () => (failedUri === null ? undefined : subscribeToRetry?.(() => setFailedUri(null))),
    [failedUri, subscribeToRetry],
  );
  return (
    <View
      aria-hidden
      testID={hasImage ? 'image' : 'image-placeholder'}
      style={[layout.center, styles.frame, style]}
    >
      {hasImage ? (
        <Image
          source={{ uri }}
          fadeDuration={0}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={fallbackIcon} color="textMuted" size={26} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.control, overflow: 'hidden' },
});
