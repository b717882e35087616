/** Returns the direct children of `directory` in a store that has only file paths. */
export function listChildPaths(filePaths: string[], directory: string): string[] {
  const segmentCount = directory.split('/').length + 1;
  const childPaths = filePaths
    .filter(path => path.startsWith(`${directory}/`))
    .map(path => path.split('/', segmentCount).join('/'));
  return [...new Set(childPaths)];
}
