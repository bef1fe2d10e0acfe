const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Babel then turns imports into `require`, as it does for Jest and for React Native without Expo.
// Expo's own transform adds a getter for each export, some 3,000 functions in all.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

config.resolver.resolveRequest = (context, name, platform) => {
  // Unistyles' components come from its sources, but an `import` of the library gets its compiled
  // copy. A phone would then set up the native style registry twice.
  if (name === 'react-native-unistyles' && platform !== 'web') {
    return context.resolveRequest({ ...context, isESMImport: false }, name, platform);
  }
  return context.resolveRequest(context, name, platform);
};

module.exports = config;
