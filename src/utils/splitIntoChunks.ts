export function splitIntoChunks<Value>(values: Value[], chunkSize: number): Value[][] {
  const chunks: Value[][] = [];
  for (let startIndex = 0; startIndex < values.length; startIndex += chunkSize) {
    chunks.push(values.slice(startIndex, startIndex + chunkSize));
  }
  return chunks;
}
