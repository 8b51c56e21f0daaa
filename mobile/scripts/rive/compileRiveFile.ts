import { compileAnimation } from "./compileAnimation";
import { compileArtboard } from "./compileArtboard";
import { compileStateMachine } from "./compileStateMachine";
import { encodeObjects } from "./encodeObjects";
import type { RiveDocument } from "./types";

export function compileRiveFile(document: RiveDocument): Buffer {
  const artboard = compileArtboard(document);
  const animations = document.layers.flatMap(layer => layer.states);
  return encodeObjects([
    { type: "Backboard" },
    // rive-react-native on Android reports an error for an artboard without a default view model.
    { type: "ViewModel", viewModelName: document.name },
    { type: "ViewModelInstance", name: "Default", instanceViewModelId: 0 },
    ...artboard.components,
    ...animations.flatMap(animation => compileAnimation(animation, artboard)),
    ...compileStateMachine(document, animations),
  ]);
}
