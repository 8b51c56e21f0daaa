import type { NodeTracks, Tracks } from "./types";

/** Keys the same properties as `tracks`, each held at its first value. */
export function getInitialPose(tracks: Tracks): Tracks {
  return Object.fromEntries(
    Object.entries(tracks).map(([nodeName, nodeTracks]) => [
      nodeName,
      getInitialValues(nodeTracks),
    ]),
  );
}

function getInitialValues(nodeTracks: NodeTracks): NodeTracks {
  return Object.fromEntries(
    Object.entries(nodeTracks).map(([property, track]) => [
      property,
      Array.isArray(track) ? track.slice(0, 1) : track,
    ]),
  );
}
