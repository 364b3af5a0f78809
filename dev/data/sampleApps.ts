import type { InstalledApp } from '../../src/types/apps';
import type { IconName } from '../../src/types/iconName';

export interface SampleApp extends InstalledApp {
  glyph: IconName;
  gradient: [string, string];
}

type SampleRow = [label: string, glyph: IconName, startColor: string, endColor: string];

const GAME_ROWS: SampleRow[] = [
  ['Ember Strike', 'pistol', '#ff8a3d', '#c0261d'],
  ['Nitro Coast', 'car-sports', '#38c6ff', '#1650d8'],
  ['Rune Keep', 'castle', '#b877ff', '#4c22b4'],
  ['Idle Orchard', 'sprout', '#9be15d', '#15874a'],
  ['Star Haulers', 'rocket-launch', '#ff6fa5', '#7a1fa2'],
  ['Pitch Kings', 'soccer', '#2bd9c6', '#0a6c74'],
  ['Tile Drift', 'puzzle', '#ffd84d', '#d97a00'],
  ['Café Légende', 'coffee', '#e0a878', '#6b3a1e'],
  ['Deep Signal', 'submarine', '#4fa3d1', '#122a5c'],
];

const OTHER_ROWS: SampleRow[] = [
  ['Calendar', 'calendar-blank', '#7f8ea3', '#3a4556'],
  ['Camera', 'camera', '#8a8a8a', '#3a3a3a'],
  ['Files', 'folder', '#6fa8dc', '#2f5c8a'],
  ['Notes', 'note-text', '#d9bd6a', '#8a6d1e'],
  ['Weather', 'weather-partly-cloudy', '#7cc4e8', '#3672a8'],
];

export function getPackageName(label: string): string {
  return `com.example.${label.toLowerCase().replace(/\W/g, '')}`;
}

function createSampleApps(rows: SampleRow[], isGame: boolean): SampleApp[] {
  return rows.map(([label, glyph, ...gradient]) => ({
    packageName: getPackageName(label),
    label,
    isGame,
    glyph,
    gradient,
  }));
}

/** Invented apps. */
export const SAMPLE_GAMES = createSampleApps(GAME_ROWS, true);
export const SAMPLE_OTHER_APPS = createSampleApps(OTHER_ROWS, false);
export const SAMPLE_APPS = [...SAMPLE_GAMES, ...SAMPLE_OTHER_APPS];

/** Labels that stress a layout. */
export const LONG_LABELS = [
  'Chronicles of the Everlasting Kingdom: Definitive Anniversary Edition',
  '勇者と伝説のドラゴン〜終わりなき冒険の旅〜',
  'أبطال الصحراء: المعركة الأخيرة',
  'Хранители забытого королевства',
  'Donaudampfschifffahrtskapitänssimulator',
  'महायोद्धा की वापसी',
];

/** Repeats `samples` as numbered sequels until there are `count` apps. */
export function repeatApps(samples: SampleApp[], count: number): InstalledApp[] {
  return Array.from({ length: count }, (_, index) => {
    const { label: baseLabel, isGame } = samples[index % samples.length];
    const sequelNumber = Math.floor(index / samples.length) + 1;
    const label = sequelNumber === 1 ? baseLabel : `${baseLabel} ${sequelNumber}`;
    return { packageName: getPackageName(label), label, isGame };
  });
}
