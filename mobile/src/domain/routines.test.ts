import fc from "fast-check";

import { addDays, getWeekday, listDates } from "./dates";
import {
  buildRoutine,
  getConsistency,
  getFinishTime,
  getRoutineDayId,
  listPastDates,
  listRoutineDays,
  reviseRoutine,
  routineDraftSchema,
} from "./routines";
import { ROUTINE_TEMPLATES } from "./routineTemplates";

const ROUTINE_ID = "5b0f1c1e-6d0a-4b0e-9a55-0c7d1f2a3b4c";
const MONDAY = "2027-01-11";
const DRAFT = ROUTINE_TEMPLATES.windDown;
const PROPERTY_OPTIONS = { seed: 7, numRuns: 40 };

const createRoutine = (fields = {}) => buildRoutine(ROUTINE_ID, { ...DRAFT, ...fields }, MONDAY, 0);
const listDueDates = (routine, startDate, endDate) =>
  listRoutineDays(routine, startDate, endDate).map(day => day.dueDate);

const draftArbitrary = fc
  .record({
    title: fc.constantFrom("Stretch", "Read"),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    startTime: fc.constantFrom(null, "07:00", "21:30"),
    paused: fc.boolean(),
  })
  .map(fields => ({ ...DRAFT, ...fields }));

/** A routine after up to five edits, and the day of the last one. */
const historyArbitrary = fc
  .array(fc.tuple(fc.nat(6), draftArbitrary), { maxLength: 5 })
  .map(edits =>
    edits.reduce(
      ({ routine, today }, [dayCount, draft]) => ({
        routine: reviseRoutine(routine, draft, addDays(today, dayCount)),
        today: addDays(today, dayCount),
      }),
      { routine: createRoutine(), today: MONDAY },
    ),
  );

describe("a routine's days", () => {
  test("fall on its weekdays", () => {
    const routine = createRoutine({ weekdays: [0, 3] });

    expect(listDueDates(routine, MONDAY, "2027-01-18")).toEqual(["2027-01-13", "2027-01-17"]);
  });

  test("start on the day it was created", () => {
    expect(listDueDates(createRoutine(), "2027-01-01", "2027-01-12")).toEqual([MONDAY]);
  });

  test("notify only when the routine has a start time", () => {
    const [day] = listRoutineDays(createRoutine({ startTime: null }), MONDAY, "2027-01-12");

    expect(day.notifyAtTime).toBe(false);
  });

  test("have an id that stays the same across app versions", () => {
    expect(getRoutineDayId(ROUTINE_ID, MONDAY)).toBe("29059c47-3015-5eb4-b421-aa0ad163dcc7");
  });

  test("never share a date, whatever the edits", () => {
    fc.assert(
      fc.property(historyArbitrary, ({ routine, today }) => {
        const dates = listDueDates(routine, MONDAY, addDays(today, 7));
        expect(dates).toEqual([...new Set(dates)].sort());
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe("an edit", () => {
  test("never changes a past day", () => {
    fc.assert(
      fc.property(historyArbitrary, draftArbitrary, fc.nat(6), (history, draft, dayCount) => {
        const today = addDays(history.today, dayCount);
        const revised = reviseRoutine(history.routine, draft, today);
        expect(listRoutineDays(revised, MONDAY, today)).toEqual(
          listRoutineDays(history.routine, MONDAY, today),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("decides every day from today on", () => {
    fc.assert(
      fc.property(historyArbitrary, draftArbitrary, ({ routine, today }, draft) => {
        const endDate = addDays(today, 7);
        const expectedDates = listDates(today, endDate).filter(
          date => !draft.paused && draft.weekdays.includes(getWeekday(date)),
        );
        expect(listDueDates(reviseRoutine(routine, draft, today), today, endDate)).toEqual(
          expectedDates,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("applies today although the previous edit was made in a zone that is a day ahead", () => {
    const editedAhead = reviseRoutine(createRoutine(), { ...DRAFT, title: "Read" }, "2027-01-13");
    const routine = reviseRoutine(editedAhead, { ...DRAFT, title: "Stretch" }, "2027-01-12");

    expect(listRoutineDays(routine, MONDAY, "2027-01-14").map(day => day.title)).toEqual([
      DRAFT.title,
      "Stretch",
      "Stretch",
    ]);
  });

  test("of the steps alone adds no version", () => {
    const revised = reviseRoutine(createRoutine(), { ...DRAFT, steps: [] }, "2027-01-20");

    expect(revised.earlierVersions).toEqual([]);
  });

  test("keeps the latest 60 versions, which is the server's limit", () => {
    const revised = listDates("2027-01-12", "2027-04-01").reduce(
      (routine, date) => reviseRoutine(routine, { ...DRAFT, title: date }, date),
      createRoutine(),
    );

    expect(revised.earlierVersions).toHaveLength(60);
    expect(revised.earlierVersions.at(-1).endDate).toBe("2027-03-31");
  });
});

describe("consistency", () => {
  const buildDays = (dates, fields) => dates.map(routineDate => ({ routineDate, ...fields }));
  const pastDates = listDates("2027-01-01", MONDAY);

  test("counts the done days among the last seven times", () => {
    const doneDays = buildDays(listDates("2027-01-01", "2027-01-09"), { done: true });

    expect(getConsistency(pastDates, doneDays)).toEqual({ doneCount: 5, totalCount: 7 });
  });

  test("leaves skipped days out", () => {
    const storedDays = [
      ...buildDays(listDates("2027-01-01", "2027-01-09"), { done: true }),
      ...buildDays(["2027-01-09", "2027-01-10"], { skipped: true }),
    ];

    expect(getConsistency(pastDates, storedDays)).toEqual({ doneCount: 7, totalCount: 7 });
  });

  test("counts today once it is done", () => {
    expect(getConsistency([], buildDays([MONDAY], { done: true }))).toEqual({
      doneCount: 1,
      totalCount: 1,
    });
  });

  test("looks back across a year's pause", () => {
    const paused = reviseRoutine(createRoutine(), { ...DRAFT, paused: true }, "2027-01-13");
    const resumed = reviseRoutine(paused, DRAFT, "2028-01-13");

    expect(listPastDates(resumed, "2028-01-14", 7)).toEqual(["2028-01-13", "2027-01-12", MONDAY]);
  });
});

test.each([
  ["21:30", "21:50"],
  ["23:50", "00:10"],
])("20 minutes of steps from %s finish at %s", (startTime, expectedTime) => {
  expect(getFinishTime(startTime, DRAFT.steps)).toBe(expectedTime);
});

test.each(Object.entries(ROUTINE_TEMPLATES))("the %s template is a valid draft", (_name, draft) => {
  expect(routineDraftSchema.parse(draft)).toEqual(draft);
});
