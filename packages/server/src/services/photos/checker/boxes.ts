// Geometry of axis-aligned boxes, in pixels.

export interface Size {
  width: number;
  height: number;
}

export interface Box extends Size {
  left: number;
  top: number;
}

export function getArea({ width, height }: Size): number {
  return width * height;
}

export function getLongEdge({ width, height }: Size): number {
  return Math.max(width, height);
}

/** The fraction of `inner` that lies in `outer`, from 0 to 1. */
export function getCoverage(inner: Box, outer: Box): number {
  return getArea(intersectBoxes(inner, outer)) / getArea(inner);
}

/** Scales `box` about its center. */
export function expandBox(box: Box, factor: number): Box {
  return {
    left: box.left - (box.width * (factor - 1)) / 2,
    top: box.top - (box.height * (factor - 1)) / 2,
    width: box.width * factor,
    height: box.height * factor,
  };
}

/**
 * Where `box` lies after an image of size `source` is rotated clockwise onto a
 * canvas of size `target`. The box keeps its size and stays axis-aligned.
 */
export function rotateBox<RotatedBox extends Box>(
  box: RotatedBox,
  degrees: number,
  source: Size,
  target: Size
): RotatedBox {
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const x = box.left + (box.width - source.width) / 2;
  const y = box.top + (box.height - source.height) / 2;

  return {
    ...box,
    left: x * cosine - y * sine + (target.width - box.width) / 2,
    top: x * sine + y * cosine + (target.height - box.height) / 2,
  };
}

/** The part of `box` inside an image, in whole pixels. */
export function clipBox(box: Box, { width, height }: Size): Box {
  return intersectBoxes(
    {
      left: Math.floor(box.left),
      top: Math.floor(box.top),
      width: Math.ceil(box.width),
      height: Math.ceil(box.height),
    },
    { left: 0, top: 0, width, height }
  );
}

function intersectBoxes(first: Box, second: Box): Box {
  const left = Math.max(first.left, second.left);
  const top = Math.max(first.top, second.top);
  const right = Math.min(first.left + first.width, second.left + second.width);
  const bottom = Math.min(first.top + first.height, second.top + second.height);

  return {
    left,
    top,
    width: Math.max(0, right - left),
    height: Math.max(0, bottom - top),
  };
}
