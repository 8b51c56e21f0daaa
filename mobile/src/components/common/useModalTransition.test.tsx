import { act, renderHook } from "@testing-library/react-native";

import { useModalTransition } from "./useModalTransition";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderDeferrablePair() {
  return renderHook(
    ({ isFirstVisible }) => [
      useModalTransition(isFirstVisible, undefined, true).isPresented,
      useModalTransition(true, undefined, true).isPresented,
    ],
    { initialProps: { isFirstVisible: true } },
  );
}

function advanceOneSecond() {
  act(() => jest.advanceTimersByTime(1000));
}

test("presents only one of two deferrable modals that become visible together", () => {
  const { result } = renderDeferrablePair();

  advanceOneSecond();

  expect(result.current).toEqual([true, false]);
});

test("presents a deferred modal after the other has been dismissed", () => {
  const { result, rerender } = renderDeferrablePair();
  advanceOneSecond();

  rerender({ isFirstVisible: false });
  advanceOneSecond();
  advanceOneSecond();

  expect(result.current).toEqual([false, true]);
});
