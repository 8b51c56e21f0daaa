import { registerRootComponent } from "expo";

import { App } from "../../src/App";
import { createRuntime } from "../../src/runtime";
import type { Files } from "../../src/services/files";
import { completeSignIn } from "../../src/store/auth";
import { requestSync } from "../../src/store/sync";
import type { AiMode } from "./controls";
import { setFontScale } from "./fontScale";
import { createAudibleSounds } from "./services/audibleSounds";
import { createFileInputPicker } from "./services/fileInputPicker";
import { createHttpAdapter, failFetchWhileOffline } from "./services/network";
import { connectServerEvents } from "./services/serverEvents";
import type { StoredDatabase } from "./services/storedDatabase";
import { createStoredFakes } from "./services/storedFakes";
import { WebVideoPlayer } from "./services/WebVideoPlayer";
import { getStorageKey, PHONE_STARTED_EVENT } from "./settings";
import { WebRiveMascot } from "./WebRiveMascot";

const AI_MODE_KEY = getStorageKey("aiMode");

function getAiMode(): AiMode {
  return (localStorage.getItem(AI_MODE_KEY) as AiMode | null) ?? "valid";
}

/** Runs the app in this window. A reload stands for a kill and a relaunch. */
export function startPhone(database: StoredDatabase, files: Files): void {
  // React Native has these two, and Safari does not.
  window.requestIdleCallback ??= callback => setTimeout(callback);
  window.cancelIdleCallback ??= handle => clearTimeout(handle);

  const fakes = createStoredFakes();
  failFetchWhileOffline(fakes.connectivity);

  const runtime = createRuntime({
    ...fakes,
    database,
    files,
    httpAdapter: createHttpAdapter(fakes.connectivity, getAiMode),
    mediaPicker: createFileInputPicker(fakes.permissions),
    pushGateway: connectServerEvents(fakes),
    sounds: createAudibleSounds(fakes.sounds),
    views: { MascotAnimation: WebRiveMascot, VideoPlayer: WebVideoPlayer },
  });
  registerRootComponent(() => <App runtime={runtime} />);

  window.preview = {
    fakes,
    runtime,
    getAiMode,
    setAiMode: mode => localStorage.setItem(AI_MODE_KEY, mode),
    setFontScale,
    completeSignIn: session => runtime.store.dispatch(completeSignIn(session)),
    requestSync: () => runtime.store.dispatch(requestSync()),
    waitForStorage: database.waitForStorage,
  };
  window.parent.dispatchEvent(new Event(PHONE_STARTED_EVENT));
}
