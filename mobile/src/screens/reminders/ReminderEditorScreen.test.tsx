import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { addReminder, PLACE_FIELDS } from "../../../dev/testing/reminders";
import { advanceClock, pressByRole, renderApp } from "../../../dev/testing/renderApp";
import { createSignedInPhone } from "../../../dev/testing/testPhone";

const UNASKED = {
  permissionStatuses: { locationWhenInUse: "requestable", locationAlways: "requestable" },
};

const typeTitle = title => fireEvent.changeText(screen.getByLabelText("Remind me to"), title);
const getCircleWidth = () => screen.getByTestId("map-circle").props.style[1].width;

beforeEach(() => {
  jest.useFakeTimers();
  jest.setSystemTime(new Date("2027-01-11T08:20:00+01:00"));
});

async function openEditor(phone, buttonName = "New reminder") {
  await renderApp(phone);
  await pressByRole("tab", /^Reminders/);
  await pressByRole("button", buttonName);
}

async function startReminder(options = {}) {
  const phone = await createSignedInPhone(options);
  await openEditor(phone);
  typeTitle("Take medication");
  return phone;
}

async function startPlaceReminder(options = {}) {
  const phone = await startReminder(options);
  await pressByRole("radio", "Place");
  return phone;
}

async function saveAndWaitForList() {
  await pressByRole("button", "Save");
  await screen.findByRole("switch", { name: "Take medication" });
}

const tapMap = () =>
  act(() => fireGestureHandler(getByGestureTestId("map-tap"), [{ x: 0, y: 110 }]));

describe("a time reminder", () => {
  test("needs only a title, and says when it will ask", async () => {
    const phone = await startReminder();

    await saveAndWaitForList();

    expect(screen.getByText("Pip will ask today at 9:00")).toBeOnTheScreen();
    expect(phone.listRows("reminders")).toMatchObject([
      { time: "09:00", weekdays: [0, 1, 2, 3, 4, 5, 6], date: null, lat: null, enabled: true },
    ]);
  });

  test("makes no promise while notifications are off", async () => {
    await startReminder({ permissionStatuses: { notifications: "blocked" } });

    await saveAndWaitForList();

    expect(screen.getByText("Saved. It needs notifications on.")).toBeOnTheScreen();
  });

  test("is refused without a title", async () => {
    await startReminder();
    typeTitle("   ");

    await pressByRole("button", "Save");

    expect(await screen.findByText("Say what to remind you of")).toBeVisible();
  });

  test("is refused without a day", async () => {
    const phone = await createSignedInPhone();
    await addReminder(phone, { weekdays: [1] });
    await openEditor(phone, /^Take medication/);

    await pressByRole("checkbox", "Monday");
    await pressByRole("button", "Save");

    expect(await screen.findByText("Pick at least one day")).toBeVisible();
  });

  test("is refused when its time has passed while the editor was open", async () => {
    const phone = await startReminder();
    await pressByRole("radio", "Once");
    await advanceClock(60 * 60_000);

    await pressByRole("button", "Save");

    expect(await screen.findByText(/^That time has already passed/)).toBeVisible();
    expect(phone.listRows("reminders")).toEqual([]);
  });

  test("asks before a changed schedule is discarded", async () => {
    await openEditor(await createSignedInPhone());
    await pressByRole("checkbox", "Monday");

    await pressByRole("button", "Close");

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("is restored by Undo after a deletion", async () => {
    const phone = await createSignedInPhone();
    await addReminder(phone);
    await openEditor(phone, /^Take medication/);

    await pressByRole("button", "Delete reminder");
    expect(phone.listRows("reminders")).toEqual([]);
    await pressByRole("button", "Undo");

    expect(await screen.findByRole("switch", { name: "Take medication" })).toBeChecked();
  });
});

describe("a place reminder", () => {
  test("starts at the current location, also without tiles", async () => {
    const phone = await startPlaceReminder({ config: { mapTiles: null } });
    await screen.findByTestId("map-circle");
    expect(screen.getByText("Map unavailable")).toBeVisible();

    await saveAndWaitForList();

    expect(phone.services.geofence.regions).toMatchObject([
      { lat: 52.52, lng: 13.405, radiusM: 200 },
    ]);
  });

  test("is refused without a pin", async () => {
    await startPlaceReminder(UNASKED);

    await pressByRole("button", "Save");

    expect(await screen.findByRole("alert")).toHaveTextContent(/Tap the map to drop a pin/);
  });

  test("shows the disclosure before any prompt, then asks in two steps", async () => {
    const phone = await startPlaceReminder(UNASKED);
    const { promptedNames } = phone.services.permissions;
    await tapMap();

    await pressByRole("button", "Save");
    await screen.findByText(/even when the app is closed/);
    expect(promptedNames).toEqual([]);
    await pressByRole("button", "Continue");
    await screen.findByText(/Allow all the time/);
    await pressByRole("button", "Continue");

    expect(await screen.findByRole("switch", { name: "Take medication" })).toBeChecked();
    expect(promptedNames).toEqual(["locationWhenInUse", "locationAlways"]);
  });

  test("is saved disabled when the disclosure is declined", async () => {
    const phone = await startPlaceReminder(UNASKED);
    await tapMap();

    await pressByRole("button", "Save");
    await pressByRole("button", "Not now");

    expect(await screen.findByText("Location permission needed")).toBeVisible();
    expect(phone.listRows("reminders")).toMatchObject([{ enabled: false }]);
  });

  test("stays on when it is renamed on a phone without the permission", async () => {
    const phone = await createSignedInPhone({ permissionStatuses: { locationAlways: "blocked" } });
    await addReminder(phone, { ...PLACE_FIELDS, title: "Keys" });
    await openEditor(phone, /^Keys/);

    typeTitle("Take medication");
    await saveAndWaitForList();

    expect(phone.listRows("reminders")).toMatchObject([{ enabled: true }]);
  });

  test("explains a missing location fix", async () => {
    await startPlaceReminder({ coordinates: null });

    expect(await screen.findByText("Couldn't find your location")).toBeVisible();
  });

  test("draws its circle twice as large after a pinch to twice the scale", async () => {
    await startPlaceReminder();
    await screen.findByTestId("map-circle");
    const initialWidth = getCircleWidth();

    await act(() =>
      fireGestureHandler(getByGestureTestId("map-pinch"), [
        { state: State.BEGAN, scale: 1 },
        { state: State.ACTIVE, scale: 1 },
        { state: State.ACTIVE, scale: 2 },
      ]),
    );

    expect(getCircleWidth()).toBeCloseTo(2 * initialWidth);
  });

  test("cannot be the 21st", async () => {
    const phone = await createSignedInPhone();
    for (let index = 0; index < 20; index += 1) await addReminder(phone, PLACE_FIELDS);
    await openEditor(phone);

    await pressByRole("radio", "Place");

    expect(screen.getByText("You have 20 place reminders")).toBeVisible();
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });
});
