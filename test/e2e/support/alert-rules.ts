import type { Page } from '@playwright/test';

/** Goes from the Site list to a site's Alert rules. */
export async function openAlertRules(page: Page, siteName: string) {
  await page.getByRole('button', { name: siteName }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Alert rules' }).click();
}

/** Drags a zone's point by `offset`, in CSS pixels. `pointNumber` counts from 1. */
export async function dragZonePoint(
  page: Page,
  pointNumber: number,
  offset: { x: number; y: number },
) {
  const handle = page.getByRole('button', { name: `Point ${pointNumber} of` });
  await handle.hover();
  const box = await handle.boundingBox();
  if (!box) throw new Error(`Point ${pointNumber} is not visible`);
  await page.mouse.down();
  const [x, y] = [box.x + box.width / 2 + offset.x, box.y + box.height / 2 + offset.y];
  await page.mouse.move(x, y, { steps: 20 });
  await page.mouse.up();
}
