import type { Language } from '@daykeel/domain';

export type Weight = 'Regular' | 'Medium' | 'SemiBold' | 'Bold';

/** `grows` caps the person's text size: what is already large needs less help. */
const VARIANTS = {
  figure: { size: 34, line: 40, weight: 'Bold', grows: 1.3 },
  title: { size: 28, line: 34, weight: 'Bold', grows: 1.3 },
  heading: { size: 22, line: 28, weight: 'Bold', grows: 1.5 },
  section: { size: 17, line: 22, weight: 'SemiBold', grows: 1.9 },
  /** A page header's two lines, which never scroll away. */
  bar: { size: 17, line: 22, weight: 'SemiBold', grows: 1.3 },
  subtitle: { size: 14, line: 19, weight: 'Regular', grows: 1.3 },
  strong: { size: 16, line: 21, weight: 'SemiBold', grows: 2 },
  body: { size: 16, line: 22, weight: 'Regular', grows: 2 },
  /** A chat bubble, which must hold a helpline's address on one line. */
  message: { size: 16, line: 22, weight: 'Regular', grows: 1.75 },
  label: { size: 14, line: 19, weight: 'Medium', grows: 2 },
  detail: { size: 14, line: 19, weight: 'Regular', grows: 2 },
  caption: { size: 13, line: 18, weight: 'Regular', grows: 2 },
  /** Axes and tabs only. */
  axis: { size: 12, line: 16, weight: 'Medium', grows: 1.25 },
} satisfies Record<string, { size: number; line: number; weight: Weight; grows: number }>;
export type TextVariant = keyof typeof VARIANTS;

/** Scripts with marks above and below the letters need taller lines. */
const SCRIPTS: Partial<Record<Language, { family: string; leading: number }>> = {
  hi: { family: 'NotoSansDevanagari', leading: 1.15 },
  ar: { family: 'NotoSansArabic', leading: 1.2 },
};
const LATIN = { family: 'Inter', leading: 1 };

/** The language whose font has a text's letters, where Inter does not. */
export function scriptOf(text: string): Language | undefined {
  if (/[\u0900-\u097f]/.test(text)) return 'hi';
  return /[\u0600-\u06ff]/.test(text) ? 'ar' : undefined;
}

export function typeface(language: Language, textScale: number) {
  const { family, leading } = SCRIPTS[language] ?? LATIN;
  return (variant: TextVariant, weight?: Weight) => {
    const style = VARIANTS[variant];
    const scale = Math.min(textScale, style.grows);
    return {
      // The font's PostScript name, which is also its asset's file name.
      fontFamily: `${family}-${weight ?? style.weight}`,
      fontSize: Math.round(style.size * scale),
      lineHeight: Math.round(style.line * scale * leading),
    };
  };
}

/** A letter's average width, as a share of the font size. */
const LETTER_WIDTH = 0.55;

/** An estimate, for a layout that must be chosen before anything is measured. */
export const widthOfLetters = (count: number, fontSize: number): number =>
  count * LETTER_WIDTH * fontSize;
