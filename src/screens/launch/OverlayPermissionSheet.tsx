import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { PromptSheet } from '../../components/PromptSheet';
import { RESTRICTED_SETTINGS_HELP } from '../../constants/permissionInfo';
import { useStores } from '../../hooks/useStores';
import type { GameEntry } from '../../types/game';

interface OverlayPermissionSheetProps {
  game: GameEntry;
}

export function OverlayPermissionSheet({ game }: OverlayPermissionSheetProps): ReactNode {
  const { launch, permissions } = useStores();
  const isUnavailable = useStore(permissions.state, status => status.isLowRamDevice);
  const [hasOpenedSettings, setHasOpenedSettings] = useState(false);

  async function openOverlaySettings(): Promise<void> {
    await permissions.requestPermission('overlay');
    setHasOpenedSettings(true);
  }

  return (
    <PromptSheet
      icon="layers-outline"
      title={isUnavailable ? 'No overlay on this phone' : 'Show tools over your game'}
      text={
        isUnavailable
          ? `Android Go doesn’t let apps draw over games. ${game.label} can still start without the tools.`
          : `Choose Quickslot in the list that opens and allow “Display over other apps”. ${game.label} starts when you come back.`
      }
      onClose={() => launch.dismissPrompt()}
    >
      {hasOpenedSettings && (
        <Notice
          text={RESTRICTED_SETTINGS_HELP}
          action={{ label: 'App info', onPress: () => permissions.openSettings('appDetails') }}
        />
      )}
      {!isUnavailable && <Button label="Grant" onPress={openOverlaySettings} />}
      <Button
        label="Launch without overlay"
        variant={isUnavailable ? 'primary' : 'secondary'}
        onPress={() => launch.launchWithoutSession(game)}
      />
    </PromptSheet>
  );
}
