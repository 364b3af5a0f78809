/** Shown before Android's dialog, by both the Capture screen and the panel. */
export const AUDIO_PROMPT = {
  title: 'Record with sound?',
  text: 'Android asks for the microphone permission even for game sound. Your microphone is recorded only if you switch it on.',
  acceptLabel: 'Allow sound',
  declineLabel: 'Record without sound',
} as const;
