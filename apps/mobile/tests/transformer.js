const babelJest = require('babel-jest');
const { transformSync } = require('esbuild');

// Flow, worklets, codegen, import.meta and the hoisting of jest.mock each need a Babel plugin.
const BABEL_ONLY_PATTERN = /@flow|worklet|reanimated|codegenNative|import\.meta|jest\./i;

const needsBabel = (source, path) =>
  !path.includes('node_modules') || BABEL_ONLY_PATTERN.test(path + source);

/** babel-jest, except that esbuild converts plain library modules, which shortens a cold run. */
function createTransformer(babelOptions) {
  const babelTransformer = babelJest.createTransformer(babelOptions);
  return {
    getCacheKey: babelTransformer.getCacheKey,
    process(source, path, options) {
      if (needsBabel(source, path)) return babelTransformer.process(source, path, options);
      const { code } = transformSync(source, {
        loader: /\.(tsx?)$/.exec(path)?.[1] ?? 'jsx',
        format: 'cjs',
        jsx: 'automatic',
        define: { 'process.env.EXPO_OS': JSON.stringify(babelOptions.caller.platform) },
        tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
      });
      return { code };
    },
  };
}

module.exports = { createTransformer };
