import type { GameEntry } from '../types/game';
import { SingleFlight } from '../utils/concurrency';
import type { GameStore } from './GameStore';
import type { LaunchStore } from './LaunchStore';
import type { StoreContext } from './StoreContext';

/** Home-screen shortcuts. Android holds their state. */
export class ShortcutStore {
  private readonly pinRequest = new SingleFlight();

  constructor(
    private readonly context: StoreContext,
    private readonly games: GameStore,
    private readonly launch: LaunchStore,
  ) {}

  pinShortcut({ packageName, label }: GameEntry): Promise<void> {
    return this.pinRequest.run(() =>
      this.context.messages.runOrReport('Your home screen didn’t accept the shortcut.', () =>
        this.context.services.shortcuts.pinShortcut(packageName, label),
      ),
    );
  }

  /** Any app can send the shortcut's intent, so only a package in My Games is launched. */
  async handleLaunchRequest(): Promise<void> {
    const { services, messages } = this.context;
    await messages.runOrReport('Couldn’t open that shortcut. Try again.', async () => {
      const packageName = await services.shortcuts.takeLaunchRequest();
      if (packageName === null) {
        return;
      }
      const game = this.games.findGame(packageName);
      if (game) {
        await this.launch.launchWithGameMode(game);
      } else {
        messages.showMessage('That game isn’t in My Games. Add it to use its shortcut.', {
          origin: 'app',
        });
      }
    });
  }
}
