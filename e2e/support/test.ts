import { test as baseTest, expect } from '@playwright/test';
import { Phone } from './Phone';

/** React DOM reports an attribute that react-native-svg's web build sets on the gauges. */
const SVG_WARNING_PATTERN = /Invalid DOM property.*transform-origin/;

/** Adds the `phone` fixture, and fails a test whose page logs or throws an error. */
export const test = baseTest.extend<{ phone: Phone }>({
  phone: async ({ page }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => message.type() === 'error' && errors.push(message.text()));
    await provide(new Phone(page));
    expect(errors.filter(text => !SVG_WARNING_PATTERN.test(text))).toEqual([]);
  },
});

export { expect };
