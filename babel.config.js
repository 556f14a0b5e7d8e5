module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // React Compiler must see the original source, and the worklets plugin must run last.
  plugins: ['babel-plugin-react-compiler', 'react-native-worklets/plugin'],
};
