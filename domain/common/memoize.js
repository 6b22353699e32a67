/** Returns calculate with its result cached for each argument, which must be an object that is never mutated. */
export function memoizeByIdentity(calculate) {
  const resultsByArgument = new WeakMap();
  return (argument) => {
    if (!resultsByArgument.has(argument)) resultsByArgument.set(argument, calculate(argument));
    return resultsByArgument.get(argument);
  };
}
