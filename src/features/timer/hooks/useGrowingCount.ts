import { useEffect, useState } from "react";

/** About one screen of rows. */
const BATCH = 10;
const PAUSE_MS = 50;

/**
 * How many rows of a list that cannot be virtualised to draw: one screenful at
 * first, then more until all are there. From then on there is no limit.
 */
export function useGrowingCount(total: number): number {
  const [count, setCount] = useState(BATCH);
  if (count >= total && count !== Infinity) {
    setCount(Infinity);
  }
  useEffect(() => {
    if (count !== Infinity) {
      const timer = setTimeout(() => setCount(count + BATCH), PAUSE_MS);
      return () => clearTimeout(timer);
    }
  }, [count]);
  return count;
}
