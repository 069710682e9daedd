const path = require('node:path');
const { getConfig } = require('expo/config');

const { exp: appConfig } = getConfig(path.resolve(__dirname, '..'), { skipPlugins: true });

module.exports = appConfig;
