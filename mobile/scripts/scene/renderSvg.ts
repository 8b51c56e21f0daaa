import type { Paint, PathNode, Pose, RadialGradient, SceneNode, Transform } from "./types";

/** The square of the scene that an image shows. */
export interface Viewport {
  centerX: number;
  centerY: number;
  size: number;
}

/** Draws `root` as a square SVG document. A later pose overrides an earlier one. */
export function renderSvg(
  root: SceneNode,
  poses: Pose[],
  viewport: Viewport,
  pixelSize: number,
): string {
  const gradients: RadialGradient[] = [];

  function renderPaint(paint: Paint = "none"): string {
    if (typeof paint === "string") return paint;
    gradients.push(paint);
    return `url(#gradient${gradients.length - 1})`;
  }

  function renderNode(sceneNode: SceneNode): string {
    const node = applyPoses(sceneNode, poses);
    const transform = renderTransform(node);
    if ("children" in node) return `<g ${transform}>${node.children.map(renderNode).join("")}</g>`;
    const attributes = `${transform} fill="${renderPaint(node.fill)}"`;
    if ("path" in node) return `<path d="${node.path}" ${attributes} ${renderStroke(node)}/>`;
    return `<ellipse rx="${node.radiusX}" ry="${node.radiusY}" ${attributes}/>`;
  }

  const content = renderNode(root);
  const { centerX, centerY, size } = viewport;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}"
    viewBox="${centerX - size / 2} ${centerY - size / 2} ${size} ${size}"
    stroke-linecap="round" stroke-linejoin="round">
    <defs>${gradients.map(renderGradient).join("")}</defs>${content}</svg>`;
}

function applyPoses(node: SceneNode, poses: Pose[]): SceneNode {
  const { name } = node;
  if (name === undefined) return node;
  return poses.reduce<SceneNode>((posedNode, pose) => ({ ...posedNode, ...pose[name] }), node);
}

function renderTransform(transform: Transform): string {
  const { x = 0, y = 0, rotation = 0, scaleX = 1, scaleY = 1, opacity = 1 } = transform;
  const operations = `translate(${x} ${y}) rotate(${rotation}) scale(${scaleX} ${scaleY})`;
  return `transform="${operations}" opacity="${opacity}"`;
}

function renderStroke({ stroke }: PathNode): string {
  return stroke ? `stroke="${stroke.color}" stroke-width="${stroke.width}"` : "";
}

function renderGradient(gradient: RadialGradient, index: number): string {
  const stops = gradient.stops.map(
    stop => `<stop offset="${stop.position}" stop-color="${stop.color}"/>`,
  );
  return `<radialGradient id="gradient${index}" gradientUnits="userSpaceOnUse"
    cx="${gradient.centerX}" cy="${gradient.centerY}" r="${gradient.radius}">
    ${stops.join("")}</radialGradient>`;
}
