import { createSignedInPhone } from "../../dev/testing/testPhone";
import { createFire } from "../domain/reminders/occurrences";
import { readLatestFires } from "./reminders";
import { putRows } from "./rows";

function buildExpiredFire(id, firedAt) {
  const fire = createFire(id, "reminder-1", Date.parse(firedAt));
  return { ...fire, state: "expired", updatedAt: fire.firedAt };
}

test("the history leaves out a fire that expired while the clock was ahead", async () => {
  const { database } = (await createSignedInPhone()).services;
  putRows(database, "reminderFires", [
    buildExpiredFire("today", "2027-01-11T08:00Z"),
    buildExpiredFire("tomorrow", "2027-01-12T08:00Z"),
  ]);

  const fires = readLatestFires(database, "reminder-1", Date.parse("2027-01-11T12:00Z"), 7);

  expect(fires.map(fire => fire.id)).toEqual(["today"]);
});
