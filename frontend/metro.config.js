const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Paper asks for a 1.3 MB icon font that this app never draws from.
const REPLACED = { '@expo/vector-icons/MaterialCommunityIcons': '@expo/vector-icons/Ionicons' };

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, REPLACED[name] ?? name, platform);

module.exports = config;
