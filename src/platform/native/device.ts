import Clipboard from '@react-native-clipboard/clipboard';
import { AccessibilityInfo, Dimensions, Linking, Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getCountry, getLocales, uses24HourClock } from 'react-native-localize';
import type { Device } from '../device';
import { foreground } from './foreground';

const remover = (watch: { remove(): void }) => () => watch.remove();

function modelName(): string {
  if (Platform.OS === 'android') return Platform.constants.Model;
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export const device: Device = {
  os: Platform.OS === 'ios' ? 'ios' : 'android',
  name: modelName(),
  locale: () => ({
    languageTags: getLocales().map(({ languageTag }) => languageTag),
    country: getCountry(),
    uses24HourClock: uses24HourClock(),
  }),
  textScale: () => Dimensions.get('window').fontScale,
  onTextScale: listener => remover(Dimensions.addEventListener('change', listener)),
  isForeground: foreground.getState,
  onForeground: listener => foreground.subscribe(now => listener(now)),
  announce: text => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
  copyText: text => Clipboard.setString(text),
  openSettings: () => Linking.openSettings(),
  openUrl: url => Linking.openURL(url),
  launchLink: () => Linking.getInitialURL(),
  onLink: listener => remover(Linking.addEventListener('url', ({ url }) => listener(url))),
  hideSplash: () => void BootSplash.hide({ fade: true }),
};
