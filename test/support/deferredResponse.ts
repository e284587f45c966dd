/** A route's answer that stays pending until the test calls `resolve`. */
export function createDeferredResponse() {
  let resolve;
  const promise = new Promise(resolvePromise => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}
