const light = {
  page: '#FFFFFF',
  card: '#FFFFFF',
  field: '#F2F3F7',
  line: '#E2E5EB',
  /** The chosen segment of a switch, above `field`. */
  raised: '#FFFFFF',
  /** The edge of a control that has no text of its own. */
  outline: '#848C9C',
  text: '#0B1220',
  quiet: '#5C6475',
  /** Text on a fill of `action`, `danger` or `text`. */
  onFill: '#FFFFFF',
  /** An action on a fill of `text`. */
  inverseAction: '#6CC2FF',
  action: '#006BCC',
  actionTint: '#E6F3FF',
  good: '#08744F',
  goodTint: '#E5F7EF',
  caution: '#8F5200',
  cautionTint: '#FFF4E0',
  danger: '#C01737',
  dangerTint: '#FDECEF',
  pressure: '#7C4DEB',
  glucose: '#0B8F8A',
  heart: '#DB3A7B',
  sleep: '#4257D6',
  activity: '#0088E8',
  weight: '#D96410',
  gaugeStart: '#0099FF',
  gaugeEnd: '#1BC5BD',
  sun: '#FFC24B',
  hull: '#123A66',
  scrim: '#0B122073',
  shadow: '#0B12201F',
  /** Behind and on a camera view or the logo, which look the same in both schemes. */
  black: '#000000',
  white: '#FFFFFF',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...light,
  page: '#0B0F18',
  card: '#141A26',
  field: '#222938',
  line: '#283042',
  raised: '#3A445A',
  outline: '#737D92',
  text: '#F5F7FF',
  quiet: '#A9B1C0',
  onFill: '#0B0F18',
  inverseAction: '#0062BB',
  action: '#3DAEFF',
  actionTint: '#0D2A40',
  good: '#4AD6A0',
  goodTint: '#0E2C22',
  caution: '#F6B84F',
  cautionTint: '#30240C',
  danger: '#FF8595',
  dangerTint: '#38161D',
  pressure: '#AE92FF',
  glucose: '#3FD0C9',
  heart: '#FF7DB0',
  sleep: '#8B9BFF',
  activity: '#3DAEFF',
  weight: '#FFA05C',
  scrim: '#000000A6',
  shadow: '#00000066',
};

export const palettes = { light, dark };

/** A meaning, with a text colour and a tint to stand on. */
export type Tone = 'action' | 'good' | 'caution' | 'danger' | 'quiet';

export const tintOf = (tone: Tone): ColorName => (tone === 'quiet' ? 'field' : `${tone}Tint`);

/** An opaque #RRGGBB colour, let through at `strength` from 0 to 1. */
export const faded = (color: string, strength: number): string =>
  color +
  Math.round(strength * 255)
    .toString(16)
    .padStart(2, '0');
