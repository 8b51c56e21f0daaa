import "@expo/metro-runtime";

import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import canvasKitWasm from "canvaskit-wasm/bin/full/canvaskit.wasm";
import { Asset } from "expo-asset";

import { loadFonts } from "./fonts";
import { startWorkbench } from "./panel/startWorkbench";

const MIN_PANEL_WINDOW_WIDTH = 900;

async function startPreview(): Promise<void> {
  await loadFonts();
  if (window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) return startWorkbench();

  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitWasm).uri });
  // Skia reads the global CanvasKit when its module is evaluated, so the app is required later.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { startPhone }: typeof import("./startPhone") = require("./startPhone");
  await startPhone();
}

void startPreview();
