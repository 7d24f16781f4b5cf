import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

// Expo and React Native list their build tools as dependencies, but no bundle contains them.
const BUILD_TOOL_PATTERNS = [
  /^@types\//,
  /^@babel\/(?!runtime$)/,
  /^(babel|jest)-/,
  /^metro-(?!runtime$)/,
  /^@expo\/(cli|config|env|fingerprint|image-utils|local-build|metro$|metro-config|plist|prebuild)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(expo-build-properties|expo-modules-autolinking|hermes-compiler)$/,
];

const isBuildTool = (name) => BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name));

const getManifestPath = (directory) => join(directory, 'package.json');

const readManifest = (directory) => JSON.parse(readFileSync(getManifestPath(directory), 'utf8'));

// require.resolve cannot do this: an `exports` map may hide package.json.
function findPackageDirectory(name, parentDirectory) {
  const directory = createRequire(getManifestPath(parentDirectory))
    .resolve.paths(`${name}/package.json`)
    .map((modulesDirectory) => join(modulesDirectory, name))
    .find((candidate) => existsSync(getManifestPath(candidate)));
  if (!directory)
    throw new Error(`Package ${name}, a dependency of ${parentDirectory}, is not installed`);
  return directory;
}

/** Returns `{ directory, manifest }` for the direct and transitive dependencies of the app. */
export function listShippedPackages(appDirectory) {
  const manifestsByDirectory = new Map();

  function visitDependencies(parentDirectory, { dependencies = {} }) {
    for (const name of Object.keys(dependencies)) {
      if (isBuildTool(name) || name.startsWith('@upcurl/')) continue;
      const directory = findPackageDirectory(name, parentDirectory);
      if (manifestsByDirectory.has(directory)) continue;
      const manifest = readManifest(directory);
      manifestsByDirectory.set(directory, manifest);
      visitDependencies(directory, manifest);
    }
  }

  visitDependencies(appDirectory, readManifest(appDirectory));
  return [...manifestsByDirectory].map(([directory, manifest]) => ({ directory, manifest }));
}
