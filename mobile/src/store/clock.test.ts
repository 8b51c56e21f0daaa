import moment from "moment-timezone";

import { createTestPhone } from "../../dev/testing/testPhone";
import { tickClock } from "./clock";

test("a zone name that moment-timezone lacks is replaced by its guess from the offsets", async () => {
  const phone = await createTestPhone();
  jest.spyOn(moment.tz, "guess").mockReturnValue("Asia/Dubai");
  phone.services.device.setTimeZone("GMT+04:00");

  phone.dispatch(tickClock());

  expect(phone.getState().device.calendar.timeZone).toBe("Asia/Dubai");
});
