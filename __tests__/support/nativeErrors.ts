/** Returns an error of the shape that a native module's rejected promise has. */
export function createNativeError(code, message = code, properties = {}) {
  return Object.assign(new Error(message), { code, ...properties });
}
