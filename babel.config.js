/**
 * Hides regular expressions that have a named backreference from the preset, which would number it.
 * marked joins such expressions by their source, and the number then refers to another group.
 */
function keepNamedBackreferences({ types }) {
  return {
    visitor: {
      RegExpLiteral(path) {
        const { pattern, flags } = path.node;
        if (pattern.includes('\\k<')) {
          const args = [pattern, flags].map(text => types.stringLiteral(text));
          path.replaceWith(types.newExpression(types.identifier('RegExp'), args));
        }
      },
    },
  };
}

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // React Compiler must see the original source, and the worklets plugin must run last.
  plugins: [
    'babel-plugin-react-compiler',
    // htmlparser2 uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    keepNamedBackreferences,
    'react-native-worklets/plugin',
  ],
};
