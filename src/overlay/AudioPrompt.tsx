import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { AUDIO_PROMPT } from '../constants/audioPrompt';
import { spacing } from '../constants/theme';

interface AudioPromptProps {
  onAnswer: (requestsAudio: boolean) => void;
}

export function AudioPrompt({ onAnswer }: AudioPromptProps): ReactNode {
  return (
    <View style={styles.prompt}>
      <AppText role="heading" variant="heading">
        {AUDIO_PROMPT.title}
      </AppText>
      <AppText variant="detail" color="textSecondary">
        {AUDIO_PROMPT.text}
      </AppText>
      <Button label={AUDIO_PROMPT.acceptLabel} onPress={() => onAnswer(true)} />
      <Button
        label={AUDIO_PROMPT.declineLabel}
        variant="secondary"
        onPress={() => onAnswer(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.small, paddingTop: spacing.medium },
});
