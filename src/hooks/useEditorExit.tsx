import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { DiscardDialog } from '../components/DiscardDialog';

interface EditorExit {
  /** Goes back without asking. Idempotent. */
  exitEditor: () => void;
  /** Asks before Back discards changes. The screen must render it. */
  discardDialog: ReactNode;
}

export function useEditorExit(hasChanges: boolean): EditorExit {
  const navigation = useNavigation();
  const [phase, setPhase] = useState<'editing' | 'confirming' | 'exiting'>('editing');
  usePreventRemove(hasChanges && phase !== 'exiting', () => setPhase('confirming'));
  useEffect(() => {
    if (phase === 'exiting') {
      navigation.goBack();
    }
  }, [phase, navigation]);

  const exitEditor = (): void => setPhase('exiting');
  return {
    exitEditor,
    discardDialog: phase === 'confirming' && (
      <DiscardDialog onDiscard={exitEditor} onKeepEditing={() => setPhase('editing')} />
    ),
  };
}
