/** A number as a field's text. "1.125" could be read as 1125, so it gains a zero. */
export const typedText = (value: number | null | undefined): string =>
  value == null ? '' : String(value).replace(/^[1-9]\d{0,2}\.\d{3}$/, '$&0');
