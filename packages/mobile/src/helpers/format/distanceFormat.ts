// Formats distances in kilometers or miles. Every argument is in meters. A no-break
// space keeps each number on the line of its unit.

export type DistanceUnit = 'km' | 'mi';

const UNITS = {
  km: { lengthM: 1_000, shortUnit: 'm', shortLengthM: 1 },
  mi: { lengthM: 1_609.344, shortUnit: 'ft', shortLengthM: 0.3048 },
};

export function createDistanceFormat(unit: DistanceUnit) {
  const { lengthM, shortUnit, shortLengthM } = UNITS[unit];

  /** "0.4 km", or without decimals from 100 units: "1,250 km". */
  function formatDistance(distanceM: number): string {
    const value = distanceM / lengthM;
    return `${value < 100 ? value.toFixed(1) : Math.round(value).toLocaleString('en-US')}\u00A0${unit}`;
  }

  /** In steps of 10 below 1,000 meters or feet: "120 m" or "390 ft". */
  function formatShortDistance(distanceM: number): string {
    const value = Math.round(distanceM / shortLengthM / 10) * 10;
    return value < 1_000
      ? `${value}\u00A0${shortUnit}`
      : formatDistance(distanceM);
  }

  /** A radius is a round metric value: "500 m" or "3 km", but "1.9 mi". */
  function formatRadius(radiusM: number): string {
    if (unit === 'mi') return formatDistance(radiusM);
    return radiusM < 1_000 ? `${radiusM}\u00A0m` : `${radiusM / 1_000}\u00A0km`;
  }

  return { formatDistance, formatShortDistance, formatRadius };
}

export type DistanceFormat = ReturnType<typeof createDistanceFormat>;
