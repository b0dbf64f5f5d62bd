import type { Item, NextItems } from './items.schemas.ts';

const SEPARATOR = Buffer.from(',');

/** An entry lasts as long as its item stays in the content cache. */
const jsonByItem = new WeakMap<Item, Buffer>();

function serializeItem(item: Item): Buffer {
  const cachedJson = jsonByItem.get(item);
  if (cachedJson) return cachedJson;
  const json = Buffer.from(JSON.stringify(item));
  jsonByItem.set(item, json);
  return json;
}

/** Returns the JSON of the response, serializing each item once instead of once per request. */
export function serializeNextItems({ itemIds, items }: NextItems): Buffer {
  const chunks: Buffer[] = [Buffer.from(`{"itemIds":${JSON.stringify(itemIds)},"items":[`)];
  for (const [index, item] of items.entries()) {
    if (index > 0) chunks.push(SEPARATOR);
    chunks.push(serializeItem(item));
  }
  return Buffer.concat([...chunks, Buffer.from(']}')]);
}
