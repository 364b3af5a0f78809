import type { Locator, Page } from '@playwright/test';
import type { ScenarioName } from '../../dev/data/scenarios';
import type { Fault } from '../../dev/fakes/CallRecorder';
import type { DurableState } from '../../dev/fakes/deviceState';
import type { FakeDevice } from '../../dev/fakes/FakeDevice';

type Role = Parameters<Page['getByRole']>[0];
type Name = string | RegExp;

const APP_LOAD_TIMEOUT_MS = 90_000;
const LONG_PRESS_MS = 700;

/** Drives the preview as a player would. */
export class Phone {
  fontScale = 1;

  constructor(readonly page: Page) {}

  async openScenario(
    scenario: ScenarioName,
    parameters: Record<string, string> = {},
  ): Promise<void> {
    const query = new URLSearchParams({ scenario, ...parameters });
    if (this.fontScale !== 1) {
      query.set('fontScale', String(this.fontScale));
    }
    await this.page.goto(`/?${query}`);
    await this.page.getByRole('heading').first().waitFor({ timeout: APP_LOAD_TIMEOUT_MS });
  }

  getControl(role: Role, name: Name): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  getText(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Taps the first match. */
  async tapControl(role: Role, name: Name): Promise<void> {
    const control = this.getControl(role, name).first();
    // Centering the control keeps it clear of the floating dock.
    await control.evaluate(element => element.scrollIntoView({ block: 'center' }));
    await control.click();
  }

  async tapButtons(...names: Name[]): Promise<void> {
    for (const name of names) {
      await this.tapControl('button', name);
    }
  }

  async answerDialog(buttonName: string): Promise<void> {
    await this.page
      .getByRole('alertdialog')
      .getByRole('button', { name: buttonName, exact: true })
      .click();
  }

  /** Runs `action` in the page, so it cannot use variables of the test. */
  async runOnDevice<T>(action: (device: FakeDevice) => T): Promise<T> {
    const device = await this.page.evaluateHandle(() => window.fakeDevice);
    return device.evaluate(action);
  }

  getDeviceState<K extends keyof DurableState>(key: K): Promise<DurableState[K]> {
    return this.page.evaluate(
      name => window.fakeDevice.durable.getState()[name as K],
      key as string,
    );
  }

  changeDevice(changes: Partial<DurableState>): Promise<void> {
    return this.page.evaluate(
      values => window.fakeDevice.changeOutsideApp(JSON.parse(values)),
      JSON.stringify(changes),
    );
  }

  async setFaults(faults: Record<string, Fault>): Promise<void> {
    await this.page.evaluate(values => (window.fakeDevice.recorder.faults = values), faults);
  }

  /** Taps the track at the position of `value`. */
  async setSlider(name: string, value: number): Promise<void> {
    const slider = this.getControl('slider', name);
    const position = await slider.evaluate((element, target) => {
      const thumbSize = element.children[1].clientWidth;
      const min = Number(element.ariaValueMin);
      const fraction = (target - min) / (Number(element.ariaValueMax) - min);
      return { x: thumbSize / 2 + fraction * (element.clientWidth - thumbSize), y: 24 };
    }, value);
    await slider.click({ position });
  }

  /** Presses and holds `source`, moves to `target` and releases. */
  async dragTo(source: Locator, target: Locator): Promise<void> {
    await source.hover();
    const box = (await target.boundingBox())!;
    await this.page.mouse.down();
    await this.page.waitForTimeout(LONG_PRESS_MS);
    await this.page.mouse.move(box.x + box.width / 2, box.y + box.height / 2, { steps: 20 });
    await this.page.waitForTimeout(LONG_PRESS_MS);
    await this.page.mouse.up();
  }

  /** Launches the last played game and opens the panel. */
  openPanel(): Promise<void> {
    return this.tapButtons('Play', 'Open game tools');
  }

  async openFromTab(tabName: string, buttonName: Name): Promise<void> {
    await this.tapControl('tab', tabName);
    await this.tapButtons(buttonName);
  }
}
