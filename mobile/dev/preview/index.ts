import "@expo/metro-runtime";

import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import canvasKitWasm from "canvaskit-wasm/bin/full/canvaskit.wasm";
import { Asset } from "expo-asset";

import { APP_START_MARK } from "./controls";
import { loadFonts } from "./fonts";
import { startWorkbench } from "./panel/startWorkbench";
import { openBlobFiles } from "./services/blobFiles";
import { openStoredDatabase } from "./services/storedDatabase";

const MIN_PANEL_WINDOW_WIDTH = 900;

async function startPreview(): Promise<void> {
  await loadFonts();
  if (window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) return startWorkbench();

  const [database, files] = await Promise.all([
    openStoredDatabase(),
    openBlobFiles(),
    LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitWasm).uri }),
  ]);
  performance.mark(APP_START_MARK);
  // Skia reads the global CanvasKit when its module is evaluated, so the app is required later.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { startPhone }: typeof import("./startPhone") = require("./startPhone");
  startPhone(database, files);
}

void startPreview();
