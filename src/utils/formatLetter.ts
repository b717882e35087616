/** "A" for an `index` of 0, "B" for 1 and so on. */
export function formatLetter(index: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + index);
}
