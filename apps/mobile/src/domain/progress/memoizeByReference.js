import memoize from 'lodash/memoize';

/** Caches `compute(list)` for as long as `list` is referenced. The list must not be mutated. */
export function memoizeByReference(compute) {
  const memoizedCompute = memoize(compute);
  memoizedCompute.cache = new WeakMap();
  return memoizedCompute;
}
