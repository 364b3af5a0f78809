import { memo, type ReactNode } from 'react';
import { Card } from '../../components/Card';
import { PermissionHint } from '../../components/PermissionHint';
import { useResolvedProfile } from '../../hooks/useResolvedProfile';
import { useStores } from '../../hooks/useStores';
import type { GameProfile } from '../../types/game';
import { LevelOverrideRow } from './LevelOverrideRow';
import { SwitchOverrideRow } from './SwitchOverrideRow';

interface StartOverridesProps {
  gameId: string;
  profile: GameProfile;
}

export const StartOverrides = memo(({ gameId, profile }: StartOverridesProps): ReactNode => {
  const { games } = useStores();
  const applied = useResolvedProfile({ profile });
  const saveProfile = (changes: GameProfile): Promise<boolean> =>
    games.saveProfile(gameId, changes);
  return (
    <Card>
      <LevelOverrideRow
        tool="brightness"
        override={profile.brightness}
        appliedLevel={applied.brightness}
        onChange={brightness => saveProfile({ brightness })}
      />
      {applied.brightness !== null && <PermissionHint permission="writeSettings" />}
      <LevelOverrideRow
        tool="volume"
        override={profile.volume}
        appliedLevel={applied.volume}
        onChange={volume => saveProfile({ volume })}
      />
      <SwitchOverrideRow
        icon="minus-circle-outline"
        label="Do Not Disturb"
        override={profile.doNotDisturb}
        isOn={applied.doNotDisturb}
        onChange={doNotDisturb => saveProfile({ doNotDisturb })}
      />
      {applied.doNotDisturb && <PermissionHint permission="doNotDisturb" />}
      <SwitchOverrideRow
        icon="dns-outline"
        label="Start Net Optimizer"
        override={profile.startsVpn}
        isOn={applied.startsVpn}
        onChange={startsVpn => saveProfile({ startsVpn })}
      />
    </Card>
  );
});
