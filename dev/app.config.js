import appConfig from '../app.config.js';

// Expo resolves asset paths from this directory.
const icon = `../${appConfig.icon}`;

export default {
  ...appConfig,
  platforms: [...appConfig.platforms, 'web'],
  icon,
  android: { ...appConfig.android, adaptiveIcon: undefined },
  web: { favicon: icon },
};
