import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { GameIcon } from '../../components/GameIcon';
import { Heading } from '../../components/Heading';
import { Notice } from '../../components/Notice';
import { SectionLabel } from '../../components/SectionLabel';
import { StackScreen } from '../../components/StackScreen';
import { sizes } from '../../constants/theme';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useGame } from '../../hooks/useGame';
import { useResolvedProfile } from '../../hooks/useResolvedProfile';
import { useSetting } from '../../hooks/useSetting';
import type { ScreenProps } from '../../types/routes';
import { OverlayOverrides } from './OverlayOverrides';
import { StartOverrides } from './StartOverrides';
import { ToolOverrides } from './ToolOverrides';

export function GameProfileScreen({ route }: ScreenProps<'GameProfile'>): ReactNode {
  const game = useGame(route.params.packageName);
  const { hasOverlay, tools } = useResolvedProfile(game);
  const contentStyle = useContentStyle('screen');
  return (
    <StackScreen title="Per-game settings">
      {game && (
        <ScrollView contentContainerStyle={contentStyle}>
          <Heading
            picture={<GameIcon uri={game.iconCacheUri} size={sizes.rowIcon} />}
            title={game.label}
            detail="Default follows your Game Mode settings"
          />
          <GameModeOffNotice />
          <SectionLabel title="When it starts" />
          <StartOverrides gameId={game.id} profile={game.profile} />
          <SectionLabel title="Overlay" />
          <OverlayOverrides
            gameId={game.id}
            packageName={game.packageName}
            profile={game.profile}
          />
          {hasOverlay && (
            <>
              <SectionLabel title="Tools in the panel" />
              <ToolOverrides game={game} appliedTools={tools} />
            </>
          )}
        </ScrollView>
      )}
    </StackScreen>
  );
}

function GameModeOffNotice(): ReactNode {
  const [isEnabled, saveEnabled] = useSetting('enabled');
  const [isAutoEnabled] = useSetting('autoEnableOnLaunch');
  if (isEnabled || isAutoEnabled) {
    return null;
  }
  return (
    <Notice
      text="These settings apply only with Game Mode, which is off."
      action={{ label: 'Turn on', onPress: () => saveEnabled(true) }}
    />
  );
}
