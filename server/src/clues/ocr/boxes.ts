export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const getWidth = (box: Box): number => box.right - box.left;
export const getHeight = (box: Box): number => box.bottom - box.top;
const getArea = (box: Box): number => getWidth(box) * getHeight(box);
export const getCenterX = (box: Box): number => (box.left + box.right) / 2;

/** Negative when there is a gap between the boxes. */
export const getHorizontalOverlap = (a: Box, b: Box): number =>
  Math.min(a.right, b.right) - Math.max(a.left, b.left);

/** Negative when there is a gap between the boxes. */
export const getVerticalOverlap = (a: Box, b: Box): number =>
  Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);

/** Returns the fraction of `box` that lies inside `other`. */
export function getCoveredFraction(box: Box, other: Box): number {
  const width = Math.max(0, getHorizontalOverlap(box, other));
  const height = Math.max(0, getVerticalOverlap(box, other));
  return (width * height) / getArea(box);
}

/** Returns the greater height divided by the lesser. */
export function getHeightRatio(a: Box, b: Box): number {
  return Math.max(getHeight(a), getHeight(b)) / Math.min(getHeight(a), getHeight(b));
}
