import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { Card } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { ListRow } from '../../components/ListRow';
import { ToggleRow } from '../../components/ToggleRow';
import { useResolvedProfile } from '../../hooks/useResolvedProfile';
import { useStores } from '../../hooks/useStores';
import type { GameProfile } from '../../types/game';
import { describeCrosshair } from '../../utils/describeCrosshair';

interface OverlayOverridesProps {
  gameId: string;
  packageName: string;
  profile: GameProfile;
}

export const OverlayOverrides = memo(
  ({ gameId, packageName, profile }: OverlayOverridesProps): ReactNode => {
    const navigation = useNavigation();
    const { games } = useStores();
    const { hasOverlay, crosshair } = useResolvedProfile({ profile });
    return (
      <Card>
        <ToggleRow
          icon="layers-off-outline"
          title="No overlay"
          description="For games that reject overlays. The settings above and play time still apply."
          isOn={!hasOverlay}
          onChange={isOn => games.saveProfile(gameId, { hasOverlay: isOn ? false : undefined })}
        />
        {hasOverlay && (
          <LinkRow
            icon="crosshairs"
            title="Crosshair style"
            description={`${profile.crosshair ? 'This game' : 'Default'}: ${describeCrosshair(crosshair)}`}
            onPress={() => navigation.navigate('Crosshair', { packageName })}
          />
        )}
        {hasOverlay && profile.crosshair && (
          <ListRow
            icon="restore"
            title="Use the default crosshair"
            color="accent"
            onPress={() => games.saveProfile(gameId, { crosshair: undefined })}
          />
        )}
      </Card>
    );
  },
);
