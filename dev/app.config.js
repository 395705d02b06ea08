const { version } = require('../package.json');

// Native settings come from the development build, which the root app.config.js configures.
module.exports = {
  name: 'Kinme',
  slug: 'kinme',
  scheme: 'kinme',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'dark',
  web: { output: 'single' },
};
