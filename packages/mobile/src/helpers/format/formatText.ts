// Counts and lists as text.

export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`
): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty parts with a middle dot. */
export function joinParts(
  parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}
