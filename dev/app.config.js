const { version } = require('../package.json');

// What Metro reports to a development build. The root app.config.ts defines the native project.
module.exports = {
  name: 'Border Day Counter',
  slug: 'border-day-counter',
  version,
  scheme: 'borderdays',
  platforms: ['android', 'ios', 'web'],
  userInterfaceStyle: 'automatic',
};
