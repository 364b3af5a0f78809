import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { PromptSheet } from '../../components/PromptSheet';
import { AUDIO_PROMPT } from '../../constants/audioPrompt';
import { useRecordFlow } from '../../hooks/useRecordFlow';
import { useStores } from '../../hooks/useStores';
import { isRecordingStatus } from '../../types/capture';

export function CaptureButtons(): ReactNode {
  const { capture } = useStores();
  const status = useStore(capture.state, state => state.status);
  const flow = useRecordFlow('app');
  const isRecording = isRecordingStatus(status);
  return (
    <>
      <ButtonRow minButtonWidth={146}>
        <Button
          label="Screenshot"
          icon="camera-outline"
          variant="outlined"
          isDisabled={isRecording}
          isLoading={status === 'screenshot'}
          onPress={() => capture.takeScreenshot('app')}
        />
        {isRecording ? (
          <Button
            label="Stop"
            icon="stop"
            variant="destructive"
            isLoading={status === 'stopping'}
            onPress={() => capture.stopRecording()}
          />
        ) : (
          <Button
            label="Record"
            icon="record-circle-outline"
            isLoading={status === 'starting'}
            onPress={flow.requestRecording}
          />
        )}
      </ButtonRow>
      {flow.isAudioPromptOpen && (
        <PromptSheet
          icon="volume-high"
          title={AUDIO_PROMPT.title}
          text={AUDIO_PROMPT.text}
          onClose={flow.closeAudioPrompt}
        >
          <Button label={AUDIO_PROMPT.acceptLabel} onPress={() => flow.answerAudioPrompt(true)} />
          <Button
            label={AUDIO_PROMPT.declineLabel}
            variant="secondary"
            onPress={() => flow.answerAudioPrompt(false)}
          />
        </PromptSheet>
      )}
    </>
  );
}
