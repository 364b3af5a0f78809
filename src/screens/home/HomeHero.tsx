import moment from 'moment';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Notice } from '../../components/Notice';
import { useGame } from '../../hooks/useGame';
import { type SessionInfo, useSessionInfo } from '../../hooks/useSessionInfo';
import { useStores } from '../../hooks/useStores';
import type { GameEntry } from '../../types/game';
import { formatDay, formatPlayTime, formatTime } from '../../utils/format';
import { HeroCard } from './HeroCard';

/** The live session, else the last played game that is still installed. */
export function HomeHero(): ReactNode {
  const { games } = useStores();
  const session = useSessionInfo();
  const lastPlayedGame = useStore(games.state, ({ entries, missingPackages }) =>
    findLastPlayed(entries.filter(game => !missingPackages.has(game.packageName))),
  );
  if (session) {
    return <LiveSessionCard session={session} />;
  }
  return lastPlayedGame ? <LastPlayedCard game={lastPlayedGame} /> : <FirstLaunchHint />;
}

function FirstLaunchHint(): ReactNode {
  const { games } = useStores();
  const hasGames = useStore(games.state, state => state.entries.length > 0);
  return (
    hasGames && (
      <Notice
        icon="gesture-tap"
        text="Tap a game to play. With Game Mode, a bubble at the edge opens your tools."
      />
    )
  );
}

function findLastPlayed(games: GameEntry[]): GameEntry | null {
  return games.reduce<GameEntry | null>(
    (latest, game) => ((game.lastPlayedAt ?? '') > (latest?.lastPlayedAt ?? '') ? game : latest),
    null,
  );
}

function LiveSessionCard({ session }: { session: SessionInfo }): ReactNode {
  const { sessions, launch } = useStores();
  const game = useGame(session.packageName);
  return (
    <HeroCard
      game={game}
      overline={session.state === 'starting' ? 'Starting' : 'Playing now'}
      title={session.gameLabel}
      detail={`Since ${formatTime(session.startedAtMs)}`}
    >
      <ButtonRow minButtonWidth={134}>
        {game && <Button label="Resume" onPress={() => launch.launchGame(game)} />}
        <Button label="End session" variant="destructive" onPress={() => sessions.endSession()} />
      </ButtonRow>
    </HeroCard>
  );
}

function LastPlayedCard({ game }: { game: GameEntry }): ReactNode {
  const { launch, history } = useStores();
  const isLaunching = useStore(launch.state, state => state.launchingGameId === game.id);
  const playTime = useStore(history.state, state =>
    state.week.playTimes.find(
      ({ packageName, day }) =>
        packageName === game.packageName && moment(day).isSame(game.lastPlayedAt, 'day'),
    ),
  );
  const dayText = formatDay(game.lastPlayedAt);
  return (
    <HeroCard
      game={game}
      overline="Last played"
      title={game.label}
      detail={playTime ? `${dayText} · ${formatPlayTime(playTime.playMs)}` : dayText}
    >
      <Button
        label="Play"
        icon="play"
        isLoading={isLaunching}
        onPress={() => launch.launchGame(game)}
      />
    </HeroCard>
  );
}
