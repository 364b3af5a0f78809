import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Notice } from '../components/Notice';
import { spacing } from '../constants/theme';
import { useStores } from '../hooks/useStores';

/** Stays until it is dismissed or the panel closes, so it needs no timer. */
export function PanelMessage(): ReactNode {
  const { messages } = useStores();
  const message = useStore(messages.state, state =>
    state.message?.surface === 'panel' ? state.message : null,
  );
  useEffect(
    () => (message ? () => messages.dismissMessage(message.id) : undefined),
    [message, messages],
  );
  return (
    message && (
      // Fabric flattens a layout-only view, even when it is a live region.
      <View collapsable={false} role="alert" aria-live="polite" style={styles.message}>
        <Notice
          icon="information-outline"
          text={message.text}
          action={
            message.action ?? { label: 'OK', onPress: () => messages.dismissMessage(message.id) }
          }
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  message: { paddingTop: spacing.medium },
});
