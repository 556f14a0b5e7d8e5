module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // React Compiler must see the original source, and the worklets plugin must run last.
  plugins: [
    'babel-plugin-react-compiler',
    // htmlparser2 uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
