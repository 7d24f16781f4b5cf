import memoize from 'lodash/memoize';

/** Caches `compute(list)` for as long as `list` is referenced. The list must not be mutated. */
export const memoizeByReference = (compute) =>
  Object.assign(memoize(compute), { cache: new WeakMap() });
