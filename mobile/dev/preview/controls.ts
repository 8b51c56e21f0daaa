import type { AuthSession } from "../../src/api/generated";
import type { Runtime } from "../../src/runtime";
import type { FakeDeviceServices } from "../fakes";

/** The performance mark after which the preview does only what a phone does at launch. */
export const APP_START_MARK = "appStart";

export type AiMode = "valid" | "malformed" | "timeout" | "unavailable";

/** What the side panel and the end-to-end tests drive. */
export interface PreviewControls {
  fakes: FakeDeviceServices;
  runtime: Runtime;
  getAiMode(): AiMode;
  setAiMode(mode: AiMode): void;
  setFontScale(fontScale: number): void;
  completeSignIn(session: AuthSession): Promise<void>;
  requestSync(): Promise<void>;
  /** Resolves when IndexedDB holds every commit made so far. */
  waitForStorage(): Promise<void>;
}

declare global {
  interface Window {
    /** Set in the phone's window once the app has started. */
    preview: PreviewControls;
  }
}
