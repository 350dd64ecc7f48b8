import metro from '@react-native/metro-config';

export default metro.mergeConfig(metro.getDefaultConfig(import.meta.dirname), {
  // The address is compiled in, so what was compiled with another one must not be reused.
  cacheVersion: process.env.DAYKEEL_SERVER_URL ?? '',
});
