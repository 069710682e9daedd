// CommonJS, because metro.config.js applies the same rule at build time.

/**
 * Returns `value` without trailing slashes. Throws unless it is an HTTPS URL.
 * @param {string} [value] The EXPO_PUBLIC_API_URL setting.
 * @returns {string}
 */
function parseApiUrl(value = '') {
  if (!/^https:\/\/[^\s/?#][^\s?#]*$/i.test(value)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, received "${value}"`);
  }
  return value.replace(/\/+$/, '');
}

module.exports = { parseApiUrl };
