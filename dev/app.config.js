const fs = require('node:fs');
const path = require('node:path');
const { getConfig } = require('expo/config');

const rootDirectory = path.resolve(__dirname, '..');

// Expo looks for .env in this directory, but the settings live in the root's.
const envFile = path.join(rootDirectory, '.env');
if (fs.existsSync(envFile)) process.loadEnvFile(envFile);

// Native builds run at the root, so this project needs only the fields that apply at run time.
const { name, slug, scheme, version, userInterfaceStyle, backgroundColor, icon, extra } = getConfig(
  rootDirectory,
  { skipPlugins: true },
).exp;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  backgroundColor,
  extra,
  icon: path.join('..', icon),
  // Expo resolves a relative favicon path against the working directory.
  web: { favicon: path.join(rootDirectory, icon) },
};
