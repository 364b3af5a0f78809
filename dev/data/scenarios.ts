export interface Scenario {
  isOnboarded: boolean;
  installedGameCount: number;
  otherAppCount: number;
  /** The first installed games are in My Games. */
  savedGameCount: number;
  sessionCount: number;
  captureCount: number;
  hasLongLabels?: boolean;
}

const EMPTY: Scenario = {
  isOnboarded: true,
  installedGameCount: 9,
  otherAppCount: 5,
  savedGameCount: 0,
  sessionCount: 0,
  captureCount: 0,
};
const LIBRARY: Scenario = { ...EMPTY, savedGameCount: 7, sessionCount: 24, captureCount: 10 };

/** A scenario with saved games has Game Mode on and every permission granted. */
export const SCENARIOS = {
  fresh: { ...EMPTY, isOnboarded: false },
  empty: EMPTY,
  unplayed: { ...EMPTY, savedGameCount: 3 },
  library: LIBRARY,
  longNames: { ...LIBRARY, hasLongLabels: true },
  usual: {
    ...EMPTY,
    installedGameCount: 30,
    otherAppCount: 270,
    savedGameCount: 20,
    sessionCount: 1000,
    captureCount: 500,
  },
  large: {
    ...EMPTY,
    installedGameCount: 300,
    otherAppCount: 2700,
    savedGameCount: 200,
    sessionCount: 10_000,
    captureCount: 5000,
  },
} satisfies Record<string, Scenario>;
export type ScenarioName = keyof typeof SCENARIOS;

export function isScenarioName(name: string): name is ScenarioName {
  return Object.hasOwn(SCENARIOS, name);
}
