import { readFileSync } from 'node:fs';
import { create } from 'fontkit';

export type Script = 'latin' | 'arabic' | 'devanagari';
export type Weight = '400Regular' | '600SemiBold' | '700Bold';

const FAMILIES = {
  latin: { folder: 'inter', name: 'Inter' },
  arabic: { folder: 'noto-sans-arabic', name: 'NotoSansArabic' },
  devanagari: { folder: 'noto-sans-devanagari', name: 'NotoSansDevanagari' },
};

const opened = new Map<string, unknown>();

/** Each font is parsed once, since that takes longer than printing a report. */
export function fontFor(script: Script, weight: Weight) {
  const { folder, name } = FAMILIES[script];
  const file = `@expo-google-fonts/${folder}/${weight}/${name}_${weight}.ttf`;
  if (!opened.has(file)) opened.set(file, create(readFileSync(require.resolve(file))));
  // PDFKit takes a parsed font, which its type declarations do not list.
  return opened.get(file) as PDFKit.Mixins.PDFFontSource;
}
