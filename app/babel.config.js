module.exports = {
  presets: ["babel-preset-expo"],
  // Compiles only the Paper components that are imported, for bundles and tests alike.
  plugins: ["react-native-paper/babel"],
};
