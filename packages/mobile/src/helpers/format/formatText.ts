// Counts and distances as text.

export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`
): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

export function formatDistance(distanceM: number): string {
  const distanceKm = distanceM / 1_000;
  return `${distanceKm < 100 ? distanceKm.toFixed(1) : Math.round(distanceKm).toLocaleString('en-US')} km`;
}

/** In meters below 1 km, to the nearest 10 m. */
export function formatShortDistance(distanceM: number): string {
  const roundedM = Math.round(distanceM / 10) * 10;
  return roundedM < 1_000 ? `${roundedM} m` : formatDistance(distanceM);
}

/** Joins the non-empty parts with a middle dot. */
export function joinParts(
  parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}
