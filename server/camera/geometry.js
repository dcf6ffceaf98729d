export const computeDistance = (from, to) =>
  Math.hypot(to.x - from.x, to.y - from.y);

export const computeAngle = (from, to) =>
  Math.atan2(to.y - from.y, to.x - from.x);

/** Returns the upper median, or undefined for an empty array. */
export const computeMedian = values =>
  values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)];

export const interpolatePoint = (from, to, fraction) => ({
  x: from.x + (to.x - from.x) * fraction,
  y: from.y + (to.y - from.y) * fraction,
});

export const rotatePoint = ({x, y}, radians) => ({
  x: x * Math.cos(radians) - y * Math.sin(radians),
  y: x * Math.sin(radians) + y * Math.cos(radians),
});

/** `corners` run clockwise from the top left. */
export const measureBox = ([topLeft, topRight, , bottomLeft]) => ({
  width: computeDistance(topLeft, topRight),
  height: computeDistance(topLeft, bottomLeft),
});

/** Returns the item with the lowest finite `getDistance(item)`, or undefined. */
export const findNearest = (items, getDistance) => {
  let nearestItem;
  let minDistance = Infinity;
  for (const item of items) {
    const distance = getDistance(item);
    if (distance < minDistance) {
      nearestItem = item;
      minDistance = distance;
    }
  }
  return nearestItem;
};
