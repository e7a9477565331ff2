const path = require('node:path');

const { getConfig } = require('expo/config');

const { exp: releaseConfig } = getConfig(path.join(__dirname, '..'), { isPublicConfig: true });

module.exports = { ...releaseConfig, platforms: [...releaseConfig.platforms, 'web'] };
