import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PermissionRow } from '../../components/PermissionRow';
import { PromptSheet } from '../../components/PromptSheet';
import { RESTRICTED_SETTINGS_HELP } from '../../constants/permissionInfo';
import { useStores } from '../../hooks/useStores';
import type { GameEntry } from '../../types/game';

interface PermissionOfferSheetProps {
  game: GameEntry;
}

export function PermissionOfferSheet({ game }: PermissionOfferSheetProps): ReactNode {
  const { launch } = useStores();
  return (
    <PromptSheet
      icon="lightning-bolt"
      title="Get more from Game Mode"
      text="Both are optional, and you can allow them later in Settings."
      onClose={() => launch.dismissPrompt()}
    >
      <Card>
        <PermissionRow permission="usageAccess" />
        <PermissionRow permission="notifications" />
      </Card>
      <AppText variant="caption" color="textMuted" isCentered>
        {RESTRICTED_SETTINGS_HELP}
      </AppText>
      <Button label="Skip and play" icon="play" onPress={() => launch.skipOffer(game)} />
    </PromptSheet>
  );
}
