/** Awaits `mapBatch(batch, offset)` on each slice of `batchSize` items, and concatenates the results. */
export const mapInBatches = async (items, batchSize, mapBatch) => {
  const results = [];
  for (let offset = 0; offset < items.length; offset += batchSize) {
    const batch = items.slice(offset, offset + batchSize);
    results.push(await mapBatch(batch, offset));
  }
  return results.flat();
};
