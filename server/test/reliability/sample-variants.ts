import { randomUUID } from 'node:crypto';
import type { SampleRequest } from './sample-requests.ts';

interface Field {
  /** The keys from the sample to the value, such as `['body', 'attempts', '0', 'answer']`. */
  keys: string[];
  value: unknown;
}

/** Returns the values to try in place of a field. */
export type ReplacementLister = (field: Field) => unknown[];

function listFields(value: unknown, keys: string[] = []): Field[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    { keys: [...keys, key], value: child },
    ...listFields(child, [...keys, key]),
  ]);
}

/** The body gets new ids, because the server skips the other fields of an id that it has stored. */
function copySample({ path, query, body }: SampleRequest): SampleRequest {
  const renewId = (key: string, value: unknown) =>
    key === 'id' && /^[0-9a-f-]{36}$/.test(String(value)) ? randomUUID() : value;
  return {
    path: { ...path },
    query: { ...query },
    body: body && JSON.parse(JSON.stringify(body), renewId),
  };
}

function replaceField(sample: SampleRequest, keys: string[], replacement: unknown) {
  const copy = copySample(sample);
  const parent = keys.slice(0, -1).reduce<object>((value, key) => Reflect.get(value, key), copy);
  Reflect.set(parent, String(keys.at(-1)), replacement);
  return copy;
}

/** Returns copies of `sample` that each differ in one parameter or one field of the body. */
export function listVariants(sample: SampleRequest, listReplacements: ReplacementLister) {
  const fields = listFields(sample).filter(({ keys }) => keys.length > 1);
  return fields.flatMap(field =>
    listReplacements(field).map(replacement => ({
      description: `${field.keys.join('.')} = ${String(JSON.stringify(replacement)).slice(0, 40)}`,
      sample: replaceField(sample, field.keys, replacement),
    })),
  );
}
