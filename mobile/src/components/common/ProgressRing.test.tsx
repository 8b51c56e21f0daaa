import { screen } from "@testing-library/react-native";
import { Profiler } from "react";

import { advanceClock, renderComponent } from "../../../dev/testing/renderApp";
import { createTestPhone } from "../../../dev/testing/testPhone";
import { startCountdown } from "../../domain/countdown";
import { ClockText } from "./ClockText";
import { ProgressRing } from "./ProgressRing";

beforeEach(() => jest.useFakeTimers());

test("a passing second updates the clock text without rendering the ring", async () => {
  const phone = await createTestPhone();
  const countdown = startCountdown(1, Date.now());
  const onRingRender = jest.fn();
  renderComponent(
    phone,
    <>
      <Profiler id="ring" onRender={onRingRender}>
        <ProgressRing countdown={countdown} size={300}>
          {null}
        </ProgressRing>
      </Profiler>
      <ClockText countdown={countdown} maxWidth={160} />
    </>,
  );
  onRingRender.mockClear();
  await advanceClock(1000);

  expect(screen.getByRole("timer")).toHaveTextContent("00:59");
  expect(onRingRender).not.toHaveBeenCalled();
});
