import appConfig from '../app.config.js';

// Expo Go reads only the icon from disk, and resolves its path from this directory.
export default { ...appConfig, icon: `../${appConfig.icon}`, platforms: [...appConfig.platforms, 'web'] };
