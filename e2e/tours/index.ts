import type { Phone } from '../support/Phone';
import { CAPTURE_TOURS } from './captureTours';
import { DNS_TOURS } from './dnsTours';
import { GAME_MODE_TOURS } from './gameModeTours';
import { LAUNCHER_TOURS } from './launcherTours';
import type { Tour, VisitState } from './Tour';

/** Longer than the sheet, snackbar and spring animations. */
const ANIMATION_MS = 900;

export const TOURS = [...LAUNCHER_TOURS, ...GAME_MODE_TOURS, ...DNS_TOURS, ...CAPTURE_TOURS];

/** Calls `inspectState` once the animations of each state have ended. */
export async function runTour(phone: Phone, tour: Tour, inspectState: VisitState): Promise<void> {
  await phone.openScenario(tour.scenario);
  await tour.run(phone, async stateName => {
    await phone.page.mouse.move(0, 0);
    await phone.page.waitForTimeout(ANIMATION_MS);
    await inspectState(`${tour.name}-${stateName}`);
  });
}
