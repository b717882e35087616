export function shuffleValues<Value>(values: readonly Value[]): Value[] {
  return values
    .map(value => ({value, sortKey: Math.random()}))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({value}) => value);
}
