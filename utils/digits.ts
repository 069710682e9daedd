// Unicode encodes each script's digits 0 to 9 contiguously, starting at these code points.
const ZERO_CODE_POINTS = [
  0x0030, // ASCII
  0x0660, // Arabic-Indic
  0x06f0, // Persian
  0x0966, // Devanagari
  0x09e6, // Bengali
  0x0e50, // Thai
  0x1040, // Myanmar
  0xff10, // Full-width
];

function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint <= zero + 9);
  return zeroCodePoint === undefined ? '' : String(codePoint - zeroCodePoint);
}

/** Returns the digits of `text` as ASCII and drops every other character. */
export function extractDigits(text: string): string {
  return Array.from(text, convertToAsciiDigit).join('');
}
