const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const { parseApiUrl } = require('./utils/parseApiUrl');

// Fails a release build that would otherwise throw at launch.
if (process.env.NODE_ENV === 'production') parseApiUrl(process.env.EXPO_PUBLIC_API_URL);

// Expo's default config, plus the debug id that links a bundle to its source map.
module.exports = getSentryExpoConfig(__dirname, { includeWebReplay: false });
