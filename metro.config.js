const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const { parseApiUrl } = require('./utils/parseApiUrl');

// Fails a release build that would otherwise throw at launch.
if (process.env.NODE_ENV === 'production') parseApiUrl(process.env.EXPO_PUBLIC_API_URL);

// Expo's default config, plus the debug id that links a bundle to its source map.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// An optional dependency of react-native-calendars. Only its AgendaList calls it.
config.resolver.blockList.push(/node_modules[\\/]moment[\\/]/);

module.exports = config;
