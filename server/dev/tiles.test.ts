import assert from "node:assert/strict";
import { test } from "node:test";
import express from "express";
import sharp from "sharp";
import supertest from "supertest";
import { createTileRouter } from "./tiles.js";

const app = express().use(createTileRouter());

async function fetchTile(z, x, y) {
  const { body } = await supertest(app).get(`/dev/tiles/${z}/${x}/${y}.png`).expect(200);
  return sharp(body);
}

function getMeanDifference(leftPixels, rightPixels) {
  const differences = leftPixels.map((value, index) => Math.abs(value - rightPixels[index]));
  return differences.reduce((sum, difference) => sum + difference) / differences.length;
}

test("four neighboring tiles show the same picture as their parent", async () => {
  const parent = await fetchTile(15, 17604, 10746);
  for (const [column, row] of [
    [0, 0],
    [1, 0],
    [0, 1],
    [1, 1],
  ]) {
    const quadrant = parent
      .clone()
      .extract({ left: column * 256, top: row * 256, width: 256, height: 256 });
    const child = (await fetchTile(16, 35208 + column, 21492 + row)).resize(256);
    const difference = getMeanDifference(
      await quadrant.raw().toBuffer(),
      await child.raw().toBuffer(),
    );
    assert.ok(difference < 0.5, `Quadrant ${column},${row} differs by ${difference}.`);
  }
});

test("answers 404 outside the tile grid", async () => {
  await supertest(app).get("/dev/tiles/2/4/0.png").expect(404);
});
