/**
 * Several spreadsheet cells pasted into one target's cell, as rows of handle and target. A lone column runs
 * down `handles`, which start at that cell's. `null` for a single value, which is simply typed.
 */
export function pastedRows(pasted: string, handles: readonly string[]): string | null {
  const values = pasted.trimEnd().split(/\r\n?|\n/);
  if (values.some((line) => line.trim().includes('\t'))) return pasted;
  if (values.length === 1) return null;
  return values.map((value, index) => `${handles[index] ?? ''}\t${value.trim()}`).join('\n');
}
