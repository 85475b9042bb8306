/**
 * Returns the largest integer from `min` to `max` that satisfies `predicate`, or `min` if none
 * does. `predicate` must be true up to some value and false above it.
 */
export function findLargestInteger(
  min: number,
  max: number,
  predicate: (value: number) => boolean
): number {
  if (max >= min && predicate(max)) return max;

  let low = min;
  let high = max - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (predicate(middle)) low = middle;
    else high = middle - 1;
  }
  return low;
}
