/** Reads a number field: undefined if blank, NaN unless it is all digits. */
export function typedNumber(text: string): number | undefined {
  const digits = text.trim();
  if (digits === "") {
    return undefined;
  }
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}
