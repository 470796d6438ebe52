const path = require('node:path');

const { getConfig } = require('expo/config');

module.exports = ({ projectRoot }) => {
  const { name, slug, scheme, userInterfaceStyle } = getConfig(path.dirname(projectRoot)).exp;
  return { name, slug, scheme, userInterfaceStyle, platforms: ['ios', 'android', 'web'] };
};
