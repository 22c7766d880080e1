const { resolve } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders.push(resolve(__dirname, '../rules'), resolve(__dirname, '../locales'));

module.exports = config;
