import { type ReactElement, useRef, useState } from "react";
import Rive, {
  Direction,
  LoopMode,
  type RiveRef,
  type RNRiveError,
  RNRiveErrorType,
} from "rive-react-native";

import mascotFile from "../../../assets/mascot/mascot.riv";
import { isLevelState, MASCOT_STATE_MACHINE } from "../mascotStateMachine";
import type { MascotAnimationProps } from "../nativeViews";
import { type MascotPlayer, useMascotPlayer } from "../useMascotPlayer";

function createPlayer(view: RiveRef): MascotPlayer {
  return {
    play: () => view.play(MASCOT_STATE_MACHINE, LoopMode.Auto, Direction.Auto, true),
    pause: () => view.pause(),
    setNumberInput: (name, value) => view.setInputState(MASCOT_STATE_MACHINE, name, value),
    fireTrigger: name => view.fireState(MASCOT_STATE_MACHINE, name),
  };
}

export function RiveMascot(props: MascotAnimationProps): ReactElement {
  const { size, onReady, onError } = props;
  const viewRef = useRef<RiveRef>(null);
  const [player, setPlayer] = useState<MascotPlayer | null>(null);
  useMascotPlayer(player, props);

  // The first playback event shows that the file has loaded. The library's useRive() waits for a
  // separate event, which can be sent before its listener exists. iOS repeats onPlay after every
  // input, so only the first call may change the player.
  function handlePlayback(): void {
    const view = viewRef.current;
    if (view) setPlayer(currentPlayer => currentPlayer ?? createPlayer(view));
  }

  function handleStateChange(_stateMachineName: string, stateName: string): void {
    handlePlayback();
    if (isLevelState(stateName)) onReady();
  }

  function handleError(error: RNRiveError): void {
    // Android configures data binding even when it is off; playback doesn't depend on it.
    if (error.type !== RNRiveErrorType.DataBindingError) onError();
  }

  return (
    <Rive
      ref={viewRef}
      source={mascotFile}
      stateMachineName={MASCOT_STATE_MACHINE}
      autoplay
      style={{ width: size, height: size }}
      onPlay={handlePlayback}
      onStateChanged={handleStateChange}
      onError={handleError}
    />
  );
}
