/* eslint-disable @typescript-eslint/no-require-imports -- Metro's configuration is CommonJS */
const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// `inlineRequires` stays off: Expo supports it only together with its experimental tree shaking.
module.exports = getSentryExpoConfig(__dirname, { includeWebReplay: false });
