const HTTPS_ORIGIN_PATTERN = /^https:\/\/[\w.-]+(:\d+)?$/;

module.exports = api => {
  const apiBaseUrl = api.cache.using(() => process.env.API_BASE_URL ?? '');
  if (api.env('production') && !HTTPS_ORIGIN_PATTERN.test(apiBaseUrl)) {
    throw new Error(
      `A release build needs API_BASE_URL=https://<host>[:<port>], with no trailing slash. Received API_BASE_URL="${apiBaseUrl}".`,
    );
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    overrides: [
      {
        // One file only, so that no other environment variable reaches the bundle.
        test: './src/config/apiBaseUrl.ts',
        plugins: ['transform-inline-environment-variables'],
      },
    ],
  };
};
