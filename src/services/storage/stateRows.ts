// A state tree is stored as one row per node, keyed by its path. An answer therefore writes only
// the few rows that it changed, and no row grows with the learner's history.

const PATH_SEPARATOR = '/';
/** Marks a removed node, so that removals commit in the same transaction as other changes. */
export const TOMBSTONE = '';

export type StateRows = Record<string, string>;
export type StateTree = Record<string, unknown>;
/** For each top-level key of a tree, the number of levels that are split into rows. */
export type SplitDepths = Record<string, number>;

function isContainer(value: unknown): value is StateTree {
  return typeof value === 'object' && value !== null;
}

function serializeNode(value: unknown, depth: number): string {
  if (value === undefined) {
    return TOMBSTONE;
  }
  if (depth === 0 || !isContainer(value)) {
    return JSON.stringify(value);
  }
  return Array.isArray(value) ? '[]' : '{}';
}

function collectChangedRows(
  rows: StateRows,
  path: string,
  depth: number,
  [previousValue, nextValue]: [unknown, unknown],
): void {
  const nextRow = serializeNode(nextValue, depth);
  if (nextRow !== serializeNode(previousValue, depth)) {
    rows[path] = nextRow;
  }
  if (depth === 0) {
    return;
  }

  const previousChildren = isContainer(previousValue) ? previousValue : {};
  const nextChildren = isContainer(nextValue) ? nextValue : {};
  const removedKeys = Object.keys(previousChildren).filter(key => !(key in nextChildren));
  for (const key of [...Object.keys(nextChildren), ...removedKeys]) {
    if (previousChildren[key] === nextChildren[key]) {
      continue;
    }
    const childPath = path + PATH_SEPARATOR + encodeURIComponent(key);
    collectChangedRows(rows, childPath, depth - 1, [previousChildren[key], nextChildren[key]]);
  }
}

/** Returns the rows that turn `previousTree` into `nextTree`. Both trees must be immutable. */
export function computeChangedRows(
  previousTree: StateTree,
  nextTree: StateTree,
  splitDepths: SplitDepths,
): StateRows {
  const rows: StateRows = {};
  for (const [key, depth] of Object.entries(splitDepths)) {
    if (previousTree[key] === nextTree[key]) {
      continue;
    }
    collectChangedRows(rows, key, depth, [previousTree[key], nextTree[key]]);
  }
  return rows;
}

export function parseRows(rows: StateRows): StateTree {
  const tree: StateTree = {};
  const nodesByPath = new Map<string, unknown>([['', tree]]);
  // A parent's path is shorter than its children's, so parents are parsed first.
  const entries = Object.entries(rows).sort(([pathA], [pathB]) => pathA.length - pathB.length);
  for (const [path, row] of entries) {
    if (row === TOMBSTONE) {
      continue;
    }
    const separatorIndex = path.lastIndexOf(PATH_SEPARATOR);
    const parent = nodesByPath.get(path.slice(0, Math.max(separatorIndex, 0)));
    if (!isContainer(parent)) {
      throw new Error(`Stored row ${path} has no parent row`);
    }
    const node: unknown = JSON.parse(row);
    parent[decodeURIComponent(path.slice(separatorIndex + 1))] = node;
    nodesByPath.set(path, node);
  }
  return tree;
}
