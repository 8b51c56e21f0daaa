import { act } from "@testing-library/react-native";

const pendingCallbacks = new Map<number, IdleRequestCallback>();
let nextHandle = 1;

/** A test's thread is idle only in `runIdleCallbacks`, so other tests mount no hidden content. */
export function installIdleCallbacks(): void {
  globalThis.requestIdleCallback = callback => {
    pendingCallbacks.set(nextHandle, callback);
    return nextHandle++;
  };
  globalThis.cancelIdleCallback = handle => void pendingCallbacks.delete(handle);
}

/** Also runs the callbacks that these request. */
export async function runIdleCallbacks(): Promise<void> {
  for (const [handle, callback] of pendingCallbacks) {
    pendingCallbacks.delete(handle);
    await act(async () => callback({ didTimeout: false, timeRemaining: () => 0 }));
  }
}
