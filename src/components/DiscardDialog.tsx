import { type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { colors, radii, spacing, typography } from '../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { useHideScreens } from './SheetHost';

interface DiscardDialogProps {
  onDiscard: () => void;
  onKeepEditing: () => void;
}

export function DiscardDialog({ onDiscard, onKeepEditing }: DiscardDialogProps): ReactNode {
  useHideScreens();
  // An edge-to-edge window does not resize, so the keyboard would cover the buttons.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <Dialog visible onDismiss={onKeepEditing} style={styles.dialog}>
        <Dialog.Title style={typography.title}>Discard changes?</Dialog.Title>
        <Dialog.Content style={styles.content}>
          <AppText variant="body" color="textSecondary">
            Your changes haven’t been saved.
          </AppText>
          <ButtonRow minButtonWidth={136}>
            <Button label="Discard" variant="destructive" onPress={onDiscard} />
            <Button label="Keep editing" onPress={onKeepEditing} />
          </ButtonRow>
        </Dialog.Content>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 380,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.gutter },
});
