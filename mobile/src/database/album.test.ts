import { addSampleMedia, storeAlbumItems } from "../../dev/testing/album";
import { createSignedInPhone } from "../../dev/testing/testPhone";
import { getMonthRange } from "../domain/album";
import { readAlbumEntries, readAlbumYear, readHistoryTimes } from "./album";

const TIME_ZONE = "Europe/Berlin";
const JANUARY = getMonthRange("2027-01-01", TIME_ZONE);

let phone;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date("2027-01-13T12:00+01:00") });
  phone = await createSignedInPhone();
});

test("an item belongs to the month of its local date", () => {
  storeAlbumItems(phone, [
    { id: "january", takenAt: "2026-12-31T23:00:00.000Z" },
    { id: "february", takenAt: "2027-01-31T23:00:00.000Z" },
  ]);
  expect(readAlbumEntries(phone.services.database, JANUARY)).toMatchObject([{ id: "january" }]);
});

test("queued and synced items are listed together, newest first", async () => {
  phone.services.connectivity.setOnline(false);
  storeAlbumItems(phone, [{ id: "synced" }]);
  const id = await addSampleMedia(phone);
  expect(readAlbumEntries(phone.services.database, JANUARY)).toMatchObject([
    { id, upload: { id } },
    { id: "synced", upload: null },
  ]);
});

test("a month's cover is its latest item", () => {
  storeAlbumItems(phone, [{}, { id: "latest", takenAt: "2027-01-12T08:00:00.000Z" }]);
  const [january, february] = readAlbumYear(phone.services.database, "2027-01-13", TIME_ZONE);
  expect(january).toMatchObject({ cover: { id: "latest" }, entryCount: 2 });
  expect(february).toMatchObject({ cover: null, entryCount: 0 });
});

test("the history spans the first and the last item", () => {
  const times = [
    "2025-03-01T08:00:00.000Z",
    "2026-06-01T08:00:00.000Z",
    "2027-01-12T08:00:00.000Z",
  ];
  storeAlbumItems(
    phone,
    times.map(takenAt => ({ takenAt })),
  );
  expect(readHistoryTimes(phone.services.database)).toEqual([times[0], times[2]].map(Date.parse));
});

test("the year view of 2,000 items reads at most three results a month", () => {
  const { database } = phone.services;
  storeAlbumItems(
    phone,
    Array.from({ length: 2000 }, () => ({})),
  );
  const selectAll = jest.spyOn(database, "selectAll");

  readAlbumYear(database, "2027-01-13", TIME_ZONE);

  expect(selectAll.mock.results.flatMap(({ value }) => value).length).toBeLessThanOrEqual(36);
});
