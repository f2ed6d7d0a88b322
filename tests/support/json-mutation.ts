import fc from "fast-check";

function listPaths(value, path = []) {
  if (typeof value !== "object" || value === null) return [path];
  return [path, ...Object.keys(value).flatMap((key) => listPaths(value[key], [...path, key]))];
}

function replaceAtPath(value, [key, ...remainingPath], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = replaceAtPath(value[key], remainingPath, replacement);
  return copy;
}

/** Copies of `document` in which one value, at any depth, is replaced by arbitrary JSON. */
export function createMutationArbitrary(document) {
  return fc
    .tuple(fc.constantFrom(...listPaths(document)), fc.jsonValue())
    .map(([path, replacement]) => replaceAtPath(document, path, replacement));
}
