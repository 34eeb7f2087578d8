// Clamps a date between an optional minimum and maximum.

export function clampDate(value: Date, minimum?: Date, maximum?: Date): Date {
  if (minimum && value < minimum) return minimum;
  if (maximum && value > maximum) return maximum;
  return value;
}
