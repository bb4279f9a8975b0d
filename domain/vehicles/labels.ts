export function makeAndModel(vehicle: { make: string; model: string }): string {
  return `${vehicle.make} ${vehicle.model}`.trim();
}
