// A recursive XY-cut. A region is `{line, x, y}`, where `x` and `y` are
// `{min, max}` ranges.

// Under half a glyph size, so that tightly set lines still have a gap.
const GLYPH_RADIUS = 0.25;

const computeRange = (glyphs, axis) => ({
  min: Math.min(
    ...glyphs.map(glyph => glyph[axis] - glyph.size * GLYPH_RADIUS),
  ),
  max: Math.max(
    ...glyphs.map(glyph => glyph[axis] + glyph.size * GLYPH_RADIUS),
  ),
});

const createRegion = line => {
  const glyphs = [...line.glyphs, ...line.priceGlyphs];
  return {line, x: computeRange(glyphs, 'x'), y: computeRange(glyphs, 'y')};
};

/** Splits `regions` into groups at each gap along `axis`, in ascending order. */
const splitAtGaps = (regions, axis) => {
  const groups = [];
  let groupEnd = -Infinity;
  for (const region of regions.toSorted((a, b) => a[axis].min - b[axis].min)) {
    if (region[axis].min > groupEnd) groups.push([]);
    groups.at(-1).push(region);
    groupEnd = Math.max(groupEnd, region[axis].max);
  }
  return groups;
};

const hasGutter = regions => splitAtGaps(regions, 'x').length > 1;

/** Merges consecutive `rows` that share a gutter. */
const groupIntoSections = rows => {
  const sections = [];
  for (const row of rows) {
    const section = sections.at(-1);
    if (section && hasGutter(section) && hasGutter([...section, ...row])) {
      section.push(...row);
    } else {
      sections.push([...row]);
    }
  }
  return sections;
};

/** Tests for a title centered over a gutter, which would otherwise count as a column. */
const isTitleRow = (row, columns) =>
  row.length === 1 &&
  columns
    .slice(1, -1)
    .some(column => column.length === 1 && column[0] === row[0]);

const compareRightToLeft = (a, b) => b.x.max - a.x.max;

const compareTopToBottom = (a, b) => a.y.min + a.y.max - (b.y.min + b.y.max);

const sortRegions = regions => {
  if (regions.length <= 1) return regions;
  const verticalCount = regions.filter(({line}) => line.isVertical).length;
  const isVertical = verticalCount > regions.length / 2;
  const columns = splitAtGaps(regions, 'x');
  const rows = splitAtGaps(regions, 'y');
  if (isTitleRow(rows[0], columns)) {
    return [...rows[0], ...sortRegions(rows.slice(1).flat())];
  }
  if (columns.length > 1) {
    return (isVertical ? columns.reverse() : columns).flatMap(sortRegions);
  }
  const sections = groupIntoSections(rows);
  if (sections.length > 1) return sections.flatMap(sortRegions);
  return regions.toSorted(isVertical ? compareRightToLeft : compareTopToBottom);
};

/** Sorts by column, then top to bottom. Vertical text runs from right to left. */
export const sortInReadingOrder = lines =>
  sortRegions(lines.map(createRegion)).map(region => region.line);
