import type { Locator } from '@playwright/test';
import type { Position } from './touch';

/** Returns the centroid of the pixels of `hexColor`, as fractions of the element, or null. */
export async function findColor(locator: Locator, hexColor: string): Promise<Position | null> {
  const screenshot = await locator.screenshot();
  return locator.page().evaluate(
    async ([base64, color]) => {
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      const image = await createImageBitmap(new Blob([bytes]));
      const { width, height } = image;
      const context = new OffscreenCanvas(width, height).getContext('2d');
      if (!context) throw new Error('OffscreenCanvas has no 2d context');
      context.drawImage(image, 0, 0);
      const pixels = new DataView(context.getImageData(0, 0, width, height).data.buffer);
      const sum = { x: 0, y: 0, count: 0 };
      for (let index = 0; index < width * height; index += 1) {
        if (pixels.getUint32(index * 4) >>> 8 !== color) continue;
        sum.x += (index % width) / width;
        sum.y += Math.floor(index / width) / height;
        sum.count += 1;
      }
      return sum.count === 0 ? null : { x: sum.x / sum.count, y: sum.y / sum.count };
    },
    [screenshot.toString('base64'), parseInt(hexColor.slice(1), 16)] as const,
  );
}
