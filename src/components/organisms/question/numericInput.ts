/** The decimal keypad shows the separator of the phone's region, which may be one of these. */
const REGIONAL_DECIMAL_SEPARATORS = /[,٫]/g;

/** Converts the keypad's decimal separator to a point, and drops every point after the first. */
export function normalizeNumericInput(text: string): string {
  const [integerPart = '', ...fractionParts] = text
    .replace(REGIONAL_DECIMAL_SEPARATORS, '.')
    .split('.');
  return fractionParts.length === 0 ? integerPart : `${integerPart}.${fractionParts.join('')}`;
}

export function toggleSign(text: string): string {
  return /^[-−]/.test(text) ? text.slice(1) : `-${text}`;
}
