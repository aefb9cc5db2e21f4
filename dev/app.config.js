const { getConfig } = require('expo/config');

const { _internal, ...config } = getConfig(`${__dirname}/..`, { skipPlugins: true }).exp;

module.exports = {
  ...config,
  platforms: [...config.platforms, 'web'],
  web: { bundler: 'metro', favicon: './favicon.png' },
};
