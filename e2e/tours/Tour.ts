import type { ScenarioName } from '../../dev/data/scenarios';
import type { Phone } from '../support/Phone';

/** Called at each screen, sheet and state that a tour reaches. */
export type VisitState = (stateName: string) => Promise<void>;

/** A path through the app. The screenshots and the accessibility checks follow the same tours. */
export interface Tour {
  name: string;
  scenario: ScenarioName;
  run: (phone: Phone, visitState: VisitState) => Promise<void>;
}
