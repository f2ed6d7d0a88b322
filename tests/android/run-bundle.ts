import assert from "node:assert";
import { readFileSync } from "node:fs";
import vm from "node:vm";

import type { ReleaseBundle } from "./release-bundle";

/** Returns each module's path from the project root, such as "/lib/text.ts", in bundle order. */
export function listModulePaths({ sourceMapPath }: ReleaseBundle): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, "utf8"));
  // Metro's runtime and the polyfills precede the entry module.
  return sources.slice(sources.indexOf("/index.ts"));
}

/** Runs the bundle as a cold process does. `onEvaluate` runs before each module's top-level code. */
export function runBundle(
  bundle: ReleaseBundle,
  globals: object,
  onEvaluate: (modulePath: string) => void,
) {
  const script = readFileSync(bundle.scriptPath, "utf8");
  const firstModuleOffset = script.indexOf("\n__d(");
  const context = vm.createContext({ ...globals });
  vm.runInContext(script.slice(0, firstModuleOffset), context);

  // The rest of the bundle calls Metro's `__d` once for each module.
  const defineModule = context.__d;
  const remainingPaths = listModulePaths(bundle);
  context.__d = (factory, ...definition) => {
    const modulePath = remainingPaths.shift();
    assert(modulePath, "The bundle defines more modules than its source map lists");
    const runObservedFactory = (...args) => {
      onEvaluate(modulePath);
      factory(...args);
    };
    defineModule(runObservedFactory, ...definition);
  };
  vm.runInContext(script.slice(firstModuleOffset), context);
  assert.deepEqual(remainingPaths, [], "The source map lists modules that the bundle lacks");

  return context.RN$AppRegistry;
}
