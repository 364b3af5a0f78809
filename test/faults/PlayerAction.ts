import type { ScenarioName } from '../../dev/data/scenarios';
import type { TestApp } from '../startStores';

/** What a control calls when the player taps it. */
export type TapHandler = () => unknown;

export interface PlayerAction {
  name: string;
  /** Defaults to `library`. */
  scenario?: ScenarioName;
  /** Reaches the state in which the control is on screen. Runs without faults. */
  prepare?: (app: TestApp) => unknown;
  getHandler: (app: TestApp) => TapHandler;
  /** How the player tries again. Defaults to a second tap on the same control. */
  getRetryHandler?: (app: TestApp) => TapHandler;
  /**
   * The last calls of the action store a result in the background. From the first call that
   * contains this pattern, a failure needs no message, provided that a resume repairs it.
   */
  backgroundStart?: string;
}
