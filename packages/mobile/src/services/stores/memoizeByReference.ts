// Caches a function's result per argument object, until that object is garbage collected.

export function memoizeByReference<Argument extends object, Result>(
  calculateResult: (argument: Argument) => Result
): (argument: Argument) => Result {
  const results = new WeakMap<Argument, Result>();
  return argument => {
    let result = results.get(argument);
    if (result === undefined) {
      result = calculateResult(argument);
      results.set(argument, result);
    }
    return result;
  };
}
