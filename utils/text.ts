/** Counts as the backend does: Unicode code points, after trimming. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

/** "1 job", "2 jobs". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}
