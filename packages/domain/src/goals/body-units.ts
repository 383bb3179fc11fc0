const KILOGRAMS_PER_POUND = 0.45359237;
const CENTIMETERS_PER_INCH = 2.54;

// Metric values are stored unrounded, so imperial input reads back unchanged.

export function convertPoundsToKg(pounds: number): number {
  return pounds * KILOGRAMS_PER_POUND;
}

export function convertKgToPounds(weightKg: number): number {
  return weightKg / KILOGRAMS_PER_POUND;
}

export function convertFeetAndInchesToCm(feet: number, inches: number): number {
  return (feet * 12 + inches) * CENTIMETERS_PER_INCH;
}

export function convertCmToFeetAndInches(heightCm: number): { feet: number; inches: number } {
  const inchTenths = Math.round((heightCm / CENTIMETERS_PER_INCH) * 10);
  return { feet: Math.floor(inchTenths / 120), inches: (inchTenths % 120) / 10 };
}
