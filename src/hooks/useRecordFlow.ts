import { useState } from 'react';
import type { Origin } from '../types/surface';
import { useStores } from './useStores';

interface RecordFlow {
  isAudioPromptOpen: boolean;
  /** Starts a recording, or opens the audio prompt when the permission needs explaining. */
  requestRecording: () => void;
  answerAudioPrompt: (requestsAudio: boolean) => void;
  closeAudioPrompt: () => void;
}

export function useRecordFlow(origin: Origin): RecordFlow {
  const { capture } = useStores();
  const [isAudioPromptOpen, setIsAudioPromptOpen] = useState(false);
  return {
    isAudioPromptOpen,
    requestRecording: () =>
      capture.needsAudioPermission() ? setIsAudioPromptOpen(true) : capture.startRecording(origin),
    answerAudioPrompt: requestsAudio => {
      setIsAudioPromptOpen(false);
      capture.startRecording(origin, { requestsAudio });
    },
    closeAudioPrompt: () => setIsAudioPromptOpen(false),
  };
}
