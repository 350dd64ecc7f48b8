module.exports = api => {
  const serverUrl = api.cache.using(() => process.env.DAYKEEL_SERVER_URL ?? '');
  const allowed = api.env('production') ? /^https:\/\/./ : /^https?:\/\/./;
  if (!allowed.test(serverUrl)) {
    throw new Error(
      "Set DAYKEEL_SERVER_URL to the server's address. A release build needs https://.",
    );
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-inline-environment-variables', { include: ['DAYKEEL_SERVER_URL'] }],
      // For zod.
      '@babel/plugin-transform-export-namespace-from',
      'react-native-worklets/plugin',
    ],
  };
};
