/** Returns a function that creates valid version 4 UUIDs in ascending order. */
export function createSequentialIdGenerator(): () => string {
  let count = 0;

  return () => {
    count += 1;
    return `00000000-0000-4000-8000-${String(count).padStart(12, '0')}`;
  };
}
