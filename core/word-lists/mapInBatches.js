/** Awaits `mapBatch` on each slice of `batchSize` items, and concatenates the results. */
export const mapInBatches = async (items, batchSize, mapBatch) => {
  const results = [];
  for (let offset = 0; offset < items.length; offset += batchSize) {
    results.push(await mapBatch(items.slice(offset, offset + batchSize)));
  }
  return results.flat();
};
