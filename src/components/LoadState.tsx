import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { spacing } from '../constants/theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { layout } from './layoutStyles';

interface LoadStateProps {
  status: 'loading' | 'error';
  /** Completes "Loading …" and "Couldn’t load …". */
  subject: string;
  onRetry: () => void;
}

export function LoadState({ status, subject, onRetry }: LoadStateProps): ReactNode {
  if (status === 'loading') {
    return (
      <View style={[layout.center, styles.loading]}>
        <ActivityIndicator size={32} aria-label={`Loading ${subject}`} />
      </View>
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={`Couldn’t load ${subject}`}
      text="Nothing was changed or deleted. If it happens again, check your free storage or restart the phone."
    >
      <Button label="Retry" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, padding: spacing.gutter },
});
