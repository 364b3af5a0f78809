import { type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';
import { radii, sizes, spacing } from '../constants/theme';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { useStores } from '../hooks/useStores';

const MIN_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
const READING_MS_PER_CHARACTER = 70;

export function MessageSnackbar(): ReactNode {
  const { messages } = useStores();
  const message = useStore(messages.state, state => state.message);
  const { dockTop, gutter } = useScreenLayout();

  // An edge-to-edge window does not resize, so the keyboard would cover the message.
  useEffect(() => {
    if (message?.surface === 'app') {
      Keyboard.dismiss();
    }
  }, [message]);

  if (message?.surface !== 'app') {
    return null;
  }
  const { id, text, action } = message;
  const readingMs = Math.max(MIN_DURATION_MS, text.length * READING_MS_PER_CHARACTER);
  // A new Portal for each message puts it above any open sheet.
  return (
    <Portal key={id}>
      <Snackbar
        visible
        duration={action ? ACTION_DURATION_MS : readingMs}
        action={action && { ...action, contentStyle: styles.action }}
        onDismiss={() => messages.dismissMessage(id)}
        wrapperStyle={{ paddingBottom: dockTop + spacing.medium, paddingHorizontal: gutter }}
        style={styles.snackbar}
      >
        {text}
      </Snackbar>
    </Portal>
  );
}

const styles = StyleSheet.create({
  snackbar: { margin: 0, borderRadius: radii.card },
  action: { minHeight: sizes.touchTarget },
});
