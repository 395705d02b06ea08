module.exports = {
  presets: ['babel-preset-expo'],
  // Paper's plugin bundles only the components in use, and so leaves out its own icon font.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
