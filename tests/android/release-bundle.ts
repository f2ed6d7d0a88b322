import { readdirSync, rmSync, statSync } from "node:fs";
import path from "node:path";

import { createTemporaryDirectory, PROJECT_ROOT, runCommand, runExpo } from "./run-command";

const HERMESC_PATHS: Record<string, string> = {
  linux: "linux64-bin/hermesc",
  darwin: "osx-bin/hermesc",
  win32: "win64-bin/hermesc.exe",
};

export interface ReleaseBundle {
  outputDirectory: string;
  scriptPath: string;
  sourceMapPath: string;
  bytecodePath: string;
  assetDirectory: string;
}

export interface BundleSizes {
  bytecodeBytes: number;
  assetBytes: number;
}

/** Runs the two commands of Gradle's bundle task. The caller removes `outputDirectory`. */
export async function buildReleaseBundle(): Promise<ReleaseBundle> {
  const outputDirectory = createTemporaryDirectory();
  const scriptPath = path.join(outputDirectory, "index.android.bundle");
  const sourceMapPath = `${scriptPath}.map`;
  const bytecodePath = `${scriptPath}.hbc`;
  const assetDirectory = path.join(outputDirectory, "res");

  await runExpo("cli", [
    "export:embed",
    "--platform=android",
    "--dev=false",
    "--minify=false",
    "--max-workers=2",
    `--entry-file=${path.join(PROJECT_ROOT, "index.ts")}`,
    `--bundle-output=${scriptPath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${assetDirectory}`,
  ]);
  const hermesc = path.join(
    PROJECT_ROOT,
    "node_modules/hermes-compiler/hermesc",
    HERMESC_PATHS[process.platform] ?? "",
  );
  await runCommand(hermesc, [
    "-w",
    "-O",
    "-emit-binary",
    "-output-source-map",
    "-out",
    bytecodePath,
    scriptPath,
  ]);

  return { outputDirectory, scriptPath, sourceMapPath, bytecodePath, assetDirectory };
}

export function getBundleSizes({ bytecodePath, assetDirectory }: ReleaseBundle): BundleSizes {
  const assetBytes = readdirSync(assetDirectory, { recursive: true, encoding: "utf8" })
    .map((fileName) => statSync(path.join(assetDirectory, fileName)))
    .filter((stats) => stats.isFile())
    .reduce((total, stats) => total + stats.size, 0);
  return { bytecodeBytes: statSync(bytecodePath).size, assetBytes };
}

/** Builds the release bundle in a temporary directory and returns its sizes. */
export async function measureBundleSizes(): Promise<BundleSizes> {
  const bundle = await buildReleaseBundle();
  try {
    return getBundleSizes(bundle);
  } finally {
    rmSync(bundle.outputDirectory, { recursive: true });
  }
}
