import {
  clampTransform,
  INITIAL_TRANSFORM,
  scaleTransform,
} from "@/components/messages/viewer/zoom-transform";

const VIEW = { width: 400, height: 600 };
const LANDSCAPE = { view: VIEW, aspectRatio: 2 };
const PORTRAIT = { view: VIEW, aspectRatio: 1 / 2 };

test("zooming in keeps the focal point still", () => {
  const transform = scaleTransform(INITIAL_TRANSFORM, 3, { x: 250, y: 200 }, PORTRAIT);

  expect(transform).toEqual({ scale: 3, x: -100, y: 200 });
});

test("zooming past the maximum scale does not move the photo", () => {
  const transform = { scale: 5, x: 40, y: -20 };

  expect(scaleTransform(transform, 9, { x: 0, y: 0 }, PORTRAIT)).toEqual(transform);
});

test("zooming out fully centers the photo", () => {
  const transform = scaleTransform({ scale: 3, x: -100, y: 200 }, 0.5, { x: 0, y: 0 }, PORTRAIT);

  expect(transform).toEqual(INITIAL_TRANSFORM);
});

test("a drag stops at the photo's edges", () => {
  const transform = clampTransform({ scale: 5, x: -9000, y: 9000 }, LANDSCAPE);

  expect(transform).toEqual({ scale: 5, x: -800, y: 200 });
});

test("a drag leaves the photo centered on an axis that it does not fill", () => {
  expect(clampTransform({ scale: 2, x: 50, y: 50 }, LANDSCAPE)).toEqual({ scale: 2, x: 50, y: 0 });
});
