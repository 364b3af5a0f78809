import { test as baseTest, expect } from '@playwright/test';
import { Phone } from './Phone';

/** Adds the `phone` fixture, and fails a test whose page logs or throws an error. */
export const test = baseTest.extend<{ phone: Phone }>({
  phone: async ({ page }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => message.type() === 'error' && errors.push(message.text()));
    await provide(new Phone(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
