import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii } from '../constants/theme';
import { useCachedUri } from '../hooks/useCachedUri';
import { useStores } from '../hooks/useStores';
import type { CaptureFile } from '../types/captureFile';
import { describeCapture } from '../utils/describeCapture';
import { formatVideoLength } from '../utils/format';
import { Badge } from './Badge';
import { FallbackImage } from './FallbackImage';
import { SpringPressable } from './SpringPressable';

interface CaptureThumbnailProps {
  capture: CaptureFile;
}

/** Opens the capture when pressed. */
export function CaptureThumbnail({ capture }: CaptureThumbnailProps): ReactNode {
  const { gallery } = useStores();
  const uri = useCachedUri(gallery.thumbnails, capture.uri);
  const isVideo = capture.kind === 'video';
  return (
    <SpringPressable
      testID="capture-thumbnail"
      label={`Open ${describeCapture(capture)}`}
      onPress={() => gallery.openCapture(capture)}
    >
      <FallbackImage
        uri={uri}
        fallbackIcon={isVideo ? 'video-outline' : 'image-outline'}
        style={styles.image}
      />
      {isVideo && <Badge icon="play" text={formatVideoLength(capture.durationSec)} />}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 1.72, borderRadius: radii.control },
});
