import isPlainObject from 'lodash/isPlainObject';
import mapValues from 'lodash/mapValues';

/** A native object. Runtimes share it by reference, while they copy a plain object. */
export class HostObject {
  constructor(members) {
    Object.defineProperties(this, Object.getOwnPropertyDescriptors(members));
  }
}

function createRemoteFunction(originalFunction) {
  const remoteFunction = () => {
    throw new Error(`A worklet called "${originalFunction.name}", which is not a worklet`);
  };
  return Object.assign(remoteFunction, { originalFunction });
}

/**
 * Copies a value as react-native-worklets does. A worklet is rebuilt from the source and closure that
 * the Babel plugin recorded, so a missing 'worklet' directive or capture fails as it does on a phone.
 */
function copyToRuntime(value) {
  if (Array.isArray(value)) return value.map(copyToRuntime);
  if (isPlainObject(value)) return mapValues(value, copyToRuntime);
  if (typeof value !== 'function' || value === scheduleOnRN) return value;
  if (!value.__workletHash) return createRemoteFunction(value);
  const rebuiltFunction = new Function(`return (${value.__initData.code}\n)`)();
  return rebuiltFunction.bind({ __closure: copyToRuntime(value.__closure) });
}

export function scheduleOnRuntime(_runtime, worklet) {
  copyToRuntime(worklet)();
}

export function scheduleOnRN(callback, ...args) {
  Promise.resolve().then(() => (callback.originalFunction ?? callback)(...args));
}

export function createSynchronizable(initialValue) {
  let value = initialValue;
  return new HostObject({
    getDirty: () => value,
    getBlocking: () => value,
    setBlocking(nextValue) {
      value = nextValue;
    },
  });
}
