import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

export type ColorTest = (red: number, green: number, blue: number) => boolean;

export const isColor =
  (hex: string): ColorTest =>
  (...channels) =>
    Buffer.from(hex.slice(1), 'hex').every((wanted, index) => Math.abs(wanted - channels[index]!) <= 2);

/** The pixels of that colour on the part of the map that nothing covers, and the box around them. */
export async function findOnMap(page: Page, matches: ColorTest) {
  const map = (await page.getByRole('application').boundingBox())!;
  const heading = (await page.getByRole('heading', { name: /in view$/ }).boundingBox())!;
  const isUnderSheet = heading.x >= map.x;
  const clip = { ...map, height: isUnderSheet ? heading.y - map.y : map.height };
  const { data, info } = await sharp(await page.screenshot({ clip }))
    .raw()
    .toBuffer({ resolveWithObject: true });

  const box = { count: 0, left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (let at = 0; at < data.length; at += info.channels) {
    if (!matches(data[at]!, data[at + 1]!, data[at + 2]!)) continue;
    const x = clip.x + ((at / info.channels) % info.width);
    const y = clip.y + Math.floor(at / info.channels / info.width);
    box.count++;
    [box.left, box.right] = [Math.min(box.left, x), Math.max(box.right, x)];
    [box.top, box.bottom] = [Math.min(box.top, y), Math.max(box.bottom, y)];
  }
  return { ...box, x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2 };
}

/** Waits for at least `pixels` of that colour. */
export async function untilDrawn(page: Page, matches: ColorTest, pixels = 100) {
  await expect.poll(async () => (await findOnMap(page, matches)).count).toBeGreaterThanOrEqual(pixels);
  return findOnMap(page, matches);
}
