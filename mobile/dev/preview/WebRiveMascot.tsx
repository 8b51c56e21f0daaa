import { type Event as RiveEvent, Rive, RuntimeLoader } from "@rive-app/canvas";
import riveWasm from "@rive-app/canvas/rive.wasm";
import { Asset } from "expo-asset";
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from "react";

import mascotFile from "../../assets/mascot/mascot.riv";
import { isLevelState, MASCOT_STATE_MACHINE } from "../../src/services/mascotStateMachine";
import type { MascotAnimationProps } from "../../src/services/nativeViews";
import { type MascotPlayer, useMascotPlayer } from "../../src/services/useMascotPlayer";

// By default the runtime downloads its WebAssembly from a CDN.
RuntimeLoader.setWasmUrl(Asset.fromModule(riveWasm).uri);
RuntimeLoader.setWasmFallbackUrl(null);
// The preview drives the file through the same features as rive-react-native does on the phone.
Rive.suppressDeprecationWarnings = ["state-machine-inputs", "state-change-events"];

function createPlayer(rive: Rive): MascotPlayer {
  const inputs = new Map(
    rive.stateMachineInputs(MASCOT_STATE_MACHINE)?.map(input => [input.name, input]),
  );
  return {
    play: () => rive.play(),
    pause: () => rive.pause(),
    setNumberInput(name, value) {
      const input = inputs.get(name);
      if (input) input.value = value;
    },
    fireTrigger: name => inputs.get(name)?.fire(),
  };
}

/** Plays the phone's mascot.riv with Rive's web runtime. */
export function WebRiveMascot(props: MascotAnimationProps): ReactElement {
  const { size, onReady, onError } = props;
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [player, setPlayer] = useState<MascotPlayer | null>(null);
  useMascotPlayer(player, props);

  const handleStateChange = useEffectEvent(({ data: stateNames }: RiveEvent) => {
    if (Array.isArray(stateNames) && stateNames.some(isLevelState)) onReady();
  });
  const handleLoadError = useEffectEvent(onError);

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    const resizeObserver = new ResizeObserver(() => rive.resizeDrawingSurfaceToCanvas());
    const rive = new Rive({
      canvas,
      src: Asset.fromModule(mascotFile).uri,
      stateMachine: MASCOT_STATE_MACHINE,
      autoplay: true,
      shouldDisableRiveListeners: true,
      onLoad() {
        resizeObserver.observe(canvas);
        setPlayer(createPlayer(rive));
      },
      onLoadError: () => handleLoadError(),
      onStateChange: event => handleStateChange(event),
    });
    return () => {
      resizeObserver.disconnect();
      rive.cleanup();
      setPlayer(null);
    };
  }, []);

  return (
    <canvas ref={canvasRef} data-testid="mascot-animation" style={{ width: size, height: size }} />
  );
}
