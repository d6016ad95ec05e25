module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Rewrites Paper imports so that a release bundle contains only the components in use.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
