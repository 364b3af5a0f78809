import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CaptureThumbnail } from '../../components/CaptureThumbnail';
import { Card } from '../../components/Card';
import { Heading } from '../../components/Heading';
import { ListRow } from '../../components/ListRow';
import { PromptSheet } from '../../components/PromptSheet';
import { Sheet } from '../../components/Sheet';
import { useStores } from '../../hooks/useStores';
import type { CaptureFile } from '../../types/captureFile';
import { getCaptureTitle } from '../../utils/describeCapture';
import { formatBytes, formatDayAndTime } from '../../utils/format';

interface CaptureSheetProps {
  capture: CaptureFile;
  onClose: () => void;
}

export function CaptureSheet({ capture, onClose }: CaptureSheetProps): ReactNode {
  const { gallery } = useStores();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { kind, createdAt, sizeBytes } = capture;

  function runAndClose(action: 'openCapture' | 'shareCapture' | 'deleteCapture'): void {
    gallery[action](capture);
    onClose();
  }

  if (isConfirmingDelete) {
    return (
      <PromptSheet
        icon="trash-can-outline"
        tone="error"
        title={`Delete this ${kind}?`}
        text="The file is deleted from this phone. This can’t be undone."
        onClose={onClose}
      >
        <Button
          label={`Delete ${kind}`}
          variant="destructive"
          onPress={() => runAndClose('deleteCapture')}
        />
        <Button label="Cancel" variant="secondary" onPress={onClose} />
      </PromptSheet>
    );
  }
  return (
    <Sheet label={getCaptureTitle(capture)} onClose={onClose}>
      <Heading
        picture={
          <View style={styles.thumbnail}>
            <CaptureThumbnail capture={capture} />
          </View>
        }
        title={getCaptureTitle(capture)}
        detail={`${formatDayAndTime(createdAt)} · ${formatBytes(sizeBytes)}`}
      />
      <Card>
        <ListRow icon="open-in-new" title="Open" onPress={() => runAndClose('openCapture')} />
        <ListRow
          icon="share-variant-outline"
          title="Share"
          onPress={() => runAndClose('shareCapture')}
        />
      </Card>
      <Button
        label="Delete"
        icon="trash-can-outline"
        variant="destructive"
        onPress={() => setIsConfirmingDelete(true)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 116 },
});
