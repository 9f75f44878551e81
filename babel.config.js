module.exports = function createBabelConfig(api) {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    env: {
      // Rewrites imports from the Paper index so that unused components stay out of the bundle.
      production: { plugins: ['react-native-paper/babel'] },
    },
  };
};
