import type { PickerApp } from '../../stores/PickerStore';
import { toSearchKey } from '../../utils/toSearchKey';

export type PickerItem = PickerApp | 'gamesHeader' | 'othersHeader';

/** The apps that match every word of `query`, games first, each group under its header. */
export function buildPickerItems(
  apps: PickerApp[],
  query: string,
): { items: PickerItem[]; gamePackages: string[] } {
  const words = query.split(/\s+/).map(toSearchKey);
  const matches = apps.filter(app => words.every(word => app.searchKey.includes(word)));
  const games = matches.filter(app => app.isGame);
  const others = matches.filter(app => !app.isGame);
  const gameItems: PickerItem[] = games.length > 0 ? ['gamesHeader', ...games] : [];
  const otherItems: PickerItem[] = others.length > 0 ? ['othersHeader', ...others] : [];
  return { items: gameItems.concat(otherItems), gamePackages: games.map(app => app.packageName) };
}
