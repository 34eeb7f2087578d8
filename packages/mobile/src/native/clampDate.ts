// Keeps a picker's value inside a range whose ends are optional.

export function clampDate(value: Date, minimum?: Date, maximum?: Date): Date {
  if (minimum && value < minimum) return minimum;
  if (maximum && value > maximum) return maximum;
  return value;
}
