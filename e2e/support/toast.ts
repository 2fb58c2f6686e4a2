import { expect } from '@playwright/test';

/** Returns once the toast has slid in: a click aimed at it before that can land beside its button. */
export async function waitForToastAction(page, name) {
  const button = page.getByRole('button', { name });
  await expect(button).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('toastAnimatedContainer')).toHaveCSS('opacity', '1');
  await button.hover();
}
