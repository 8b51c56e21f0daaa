import { writeFile } from "node:fs/promises";
import path from "node:path";

import { MASCOT_LEVELS } from "../src/services/mascotStateMachine";
import { renderIcons } from "./mascot/icons";
import { MASCOT_RIVE_DOCUMENT } from "./mascot/riveDocument";
import { renderStill, STILL_MOODS } from "./mascot/stills";
import { compileRiveFile } from "./rive/compileRiveFile";
import { encodeWav } from "./sounds/encodeWav";
import { SOUNDS } from "./sounds/sounds";
import { SAMPLE_RATE, synthesizeSound } from "./sounds/synthesizeSound";

const OUTPUT_DIRECTORY = path.join(__dirname, "../assets");

async function writeAsset(relativePath: string, content: Buffer): Promise<void> {
  await writeFile(path.join(OUTPUT_DIRECTORY, relativePath), content);
  process.stdout.write(`${relativePath} (${content.length} bytes)\n`);
}

async function generateAssets(): Promise<void> {
  await writeAsset("mascot/mascot.riv", compileRiveFile(MASCOT_RIVE_DOCUMENT));
  for (const level of MASCOT_LEVELS) {
    for (const mood of STILL_MOODS) {
      await writeAsset(`mascot/level-${level}-${mood}.webp`, await renderStill(level, mood));
    }
  }
  for (const [fileName, icon] of Object.entries(renderIcons())) {
    await writeAsset(`icons/${fileName}`, await icon.png({ compressionLevel: 9 }).toBuffer());
  }
  for (const [name, sound] of Object.entries(SOUNDS)) {
    await writeAsset(`sounds/${name}.wav`, encodeWav(synthesizeSound(sound), SAMPLE_RATE));
  }
}

void generateAssets();
