// Outlines are `[x, y]` corners, as fractions of the photo's width and height.

const TEXT_MARGIN = 16;

const clampNumber = (value, min, max) => Math.min(max, Math.max(min, value));

/** Returns the bounding box of `corners` in points, for a photo of `photoSize`. */
export const computeBounds = (corners, photoSize) => {
  const xs = corners.map(([x]) => x * photoSize.width);
  const ys = corners.map(([, y]) => y * photoSize.height);
  const left = Math.min(...xs);
  const top = Math.min(...ys);
  return {
    left,
    top,
    width: Math.max(...xs) - left,
    height: Math.max(...ys) - top,
  };
};

/** Returns the props of an SVG rect that covers `outline`, for a photo of `photoSize`. */
export const computeRotatedRect = (outline, photoSize) => {
  const [origin, next, , previous] = outline.map(([x, y]) => ({
    x: x * photoSize.width,
    y: y * photoSize.height,
  }));
  const radians = Math.atan2(next.y - origin.y, next.x - origin.x);
  const degrees = (radians * 180) / Math.PI;
  return {
    width: Math.hypot(next.x - origin.x, next.y - origin.y),
    height: Math.hypot(previous.x - origin.x, previous.y - origin.y),
    transform: `translate(${origin.x} ${origin.y}) rotate(${degrees})`,
  };
};

/**
 * Returns the vertical scroll offset that centers all of `outlines` if they fit
 * `frameHeight`, and otherwise the one at `selectedIndex`, within the text's extent.
 */
export const computeScrollOffset = ({
  outlines,
  selectedIndex,
  photoSize,
  frameHeight,
}) => {
  const maxOffset = Math.max(0, photoSize.height - frameHeight);
  if (outlines.length === 0) return maxOffset / 2;

  const centerBounds = ({top, height}) => top + (height - frameHeight) / 2;
  const textBounds = computeBounds(outlines.flat(), photoSize);
  const firstOffset = textBounds.top - TEXT_MARGIN;
  const lastOffset =
    textBounds.top + textBounds.height + TEXT_MARGIN - frameHeight;
  if (lastOffset <= firstOffset) {
    return clampNumber(centerBounds(textBounds), 0, maxOffset);
  }
  const selectedBounds = computeBounds(outlines[selectedIndex], photoSize);
  const offset = clampNumber(
    centerBounds(selectedBounds),
    firstOffset,
    lastOffset,
  );
  return clampNumber(offset, 0, maxOffset);
};
