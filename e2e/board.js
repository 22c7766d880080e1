import { instantAt } from '../rules/time.js';

const ZONE = 'America/New_York';

/** A time in the test firm's zone. */
export const at = (day, clock) => instantAt(day, clock, ZONE);

export const row = (page, customer) =>
  page.getByTestId('rides').getByRole('button', { name: customer });

export const chip = (page, name) => page.getByRole('radio', { name });

export const pane = (page) => page.getByRole('region', { name: 'Trip Detail' });

/** The list's dates and ride numbers from the top down, which isn't the order of its elements. */
export const listed = (page) =>
  page
    .getByTestId('rides')
    .locator('[data-testid="ride-row"], [role="heading"]')
    .evaluateAll((elements) =>
      elements
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map(({ textContent }) => Number(/#(\d+)/.exec(textContent)?.[1]) || textContent),
    );
