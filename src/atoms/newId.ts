/** Unique enough for one phone's records: the time, and 40 random bits. */
export function newId(): string {
  return Date.now().toString(36) + Math.random().toString(36).slice(2, 10);
}
