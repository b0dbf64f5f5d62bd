/**
 * Like `Object.fromEntries`, for keys that rarely repeat, such as ids. V8 keeps an object without a
 * prototype as a hash table, whereas an ordinary one gets a new hidden class for each such key.
 */
export function createDictionary<Value>(entries: [string, Value][]): Record<string, Value> {
  const dictionary: Record<string, Value> = Object.create(null);
  for (const [key, value] of entries) dictionary[key] = value;
  return dictionary;
}
