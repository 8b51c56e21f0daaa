import type { Paint } from "../scene/types";
import type { Artboard } from "./compileArtboard";
import { findIndexByName } from "./findIndexByName";
import { convertToRadians, PROPERTIES, type RiveObject } from "./format";
import { type Animation, FRAMES_PER_SECOND, type KeyFrame, type NodeTracks } from "./types";

const CUBIC_INTERPOLATION = 2;
const LOOP_MODES = { oneShot: 0, loop: 1 };
const TRANSFORM_PROPERTIES = ["x", "y", "rotation", "scaleX", "scaleY", "opacity"] as const;

export function compileAnimation(animation: Animation, artboard: Artboard): RiveObject[] {
  const { name, tracks, frameCount = 1, isLooping = false } = animation;
  return [
    {
      type: "LinearAnimation",
      animationName: name,
      framesPerSecond: FRAMES_PER_SECOND,
      frameCount,
      loopMode: isLooping ? LOOP_MODES.loop : LOOP_MODES.oneShot,
    },
    ...Object.entries(tracks).flatMap(([nodeName, nodeTracks]) => [
      ...compileTransformTracks(nodeName, nodeTracks, artboard),
      ...(nodeTracks.fill ? compileFill(nodeName, nodeTracks.fill, artboard) : []),
    ]),
  ];
}

function compileTransformTracks(
  nodeName: string,
  tracks: NodeTracks,
  artboard: Artboard,
): RiveObject[] {
  const keyedProperties = TRANSFORM_PROPERTIES.flatMap((property): RiveObject[] => {
    const track = tracks[property];
    if (track === undefined) return [];
    const keyFrames: KeyFrame[] = typeof track === "number" ? [[0, track]] : track;
    return [
      { type: "KeyedProperty", propertyKey: PROPERTIES[property].key },
      ...keyFrames.map(([frame, value, easing = "easeInOut"]): RiveObject => ({
        type: "KeyFrameDouble",
        frame,
        keyFrameNumber: property === "rotation" ? convertToRadians(value) : value,
        interpolationType: CUBIC_INTERPOLATION,
        interpolatorId: artboard.interpolatorIds[easing],
      })),
    ];
  });
  if (keyedProperties.length === 0) return [];
  return [
    { type: "KeyedObject", objectId: findIndexByName(artboard.components, nodeName) },
    ...keyedProperties,
  ];
}

/** Keys the colors of `fill`. A gradient keeps the geometry that it has in the scene. */
function compileFill(nodeName: string, fill: Paint, artboard: Artboard): RiveObject[] {
  const isSolid = typeof fill === "string";
  const colors = isSolid ? [fill] : fill.stops.map(stop => stop.color);
  const colorIds = artboard.fillColorIds.get(nodeName) ?? [];
  if (colorIds.length !== colors.length) {
    throw new Error(
      `Node "${nodeName}" has ${colorIds.length} fill colors, but ${colors.length} are keyed`,
    );
  }
  return colors.flatMap((color, index): RiveObject[] => [
    { type: "KeyedObject", objectId: colorIds[index] },
    { type: "KeyedProperty", propertyKey: PROPERTIES[isSolid ? "solidColor" : "stopColor"].key },
    { type: "KeyFrameColor", frame: 0, keyFrameColor: color },
  ]);
}
