import sharp from "sharp";

import { renderIcons } from "./icons";

async function getVisiblePixels(icon) {
  const { data, info } = await icon.raw().toBuffer({ resolveWithObject: true });
  const pixels = [];
  for (let index = 0; index < info.width * info.height; index++) {
    if (data[index * 4 + 3] === 0) continue;
    const x = (index % info.width) / info.width;
    const y = Math.floor(index / info.width) / info.height;
    pixels.push({ radius: Math.hypot(x - 0.5, y - 0.5), color: data.readUIntBE(index * 4, 3) });
  }
  return pixels;
}

test("the app icon is 1024 pixels square with no alpha channel", async () => {
  const png = await renderIcons()["app-icon.png"].png().toBuffer();

  expect(await sharp(png).metadata()).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
});

test.each(["adaptive-foreground.png", "adaptive-monochrome.png"])(
  "%s stays inside Android's safe zone",
  async fileName => {
    const pixels = await getVisiblePixels(renderIcons()[fileName]);

    const maximumRadius = pixels.reduce((maximum, pixel) => Math.max(maximum, pixel.radius), 0);
    expect(maximumRadius).toBeLessThanOrEqual(33 / 108);
  },
);

test("the notification icon is white only", async () => {
  const pixels = await getVisiblePixels(renderIcons()["notification-icon.png"]);

  expect(new Set(pixels.map(pixel => pixel.color))).toEqual(new Set([0xffffff]));
});
