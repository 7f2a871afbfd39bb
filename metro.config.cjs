const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

const { readBuildSettings } = require('./scripts/buildSettings.cjs')

const settings = readBuildSettings()

// Babel writes the settings into the code from the environment, so code cached under other values must not be reused.
Object.assign(process.env, settings)

module.exports = mergeConfig(getDefaultConfig(__dirname), { cacheVersion: JSON.stringify(settings) })
