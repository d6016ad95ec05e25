/** Returns a function that calls computeResult once per distinct key. Results must be defined. */
export function cacheResults<Key, Result>(
  computeResult: (key: Key) => Result,
): (key: Key) => Result {
  const resultsByKey = new Map<Key, Result>();
  return (key) => {
    let result = resultsByKey.get(key);
    if (result === undefined) {
      result = computeResult(key);
      resultsByKey.set(key, result);
    }
    return result;
  };
}
