export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` move the photo's center away from the view's center, in screen points. */
export type ZoomTransform = Record<"scale" | "x" | "y", number>;

export interface ZoomLayout {
  view: Size;
  /** The photo's width divided by its height. At scale 1 the photo fits inside `view`. */
  aspectRatio: number;
}

export const MIN_SCALE = 1;
const MAX_SCALE = 5;

export const INITIAL_TRANSFORM: ZoomTransform = { scale: MIN_SCALE, x: 0, y: 0 };

function clampOffset(offset: number, photoLength: number, viewLength: number): number {
  "worklet";
  const maxOffset = (photoLength - viewLength) / 2;
  return maxOffset > 0 ? Math.min(Math.max(offset, -maxOffset), maxOffset) : 0;
}

/** Stops the photo's edges at the view's, and centers it on an axis that it does not fill. */
export function clampTransform(
  { scale, x, y }: ZoomTransform,
  { view, aspectRatio }: ZoomLayout,
): ZoomTransform {
  "worklet";
  const photoWidth = Math.min(view.width, view.height * aspectRatio) * scale;
  return {
    scale,
    x: clampOffset(x, photoWidth, view.width),
    y: clampOffset(y, photoWidth / aspectRatio, view.height),
  };
}

/** Keeps the photo still at `focalPoint`, which is measured from the view's top left corner. */
export function scaleTransform(
  transform: ZoomTransform,
  targetScale: number,
  focalPoint: Point,
  layout: ZoomLayout,
): ZoomTransform {
  "worklet";
  const scale = Math.min(Math.max(targetScale, MIN_SCALE), MAX_SCALE);
  const growth = scale / transform.scale - 1;
  const x = transform.x + (transform.x + layout.view.width / 2 - focalPoint.x) * growth;
  const y = transform.y + (transform.y + layout.view.height / 2 - focalPoint.y) * growth;
  return clampTransform({ scale, x, y }, layout);
}
