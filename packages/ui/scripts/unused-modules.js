/**
 * Metro bundles whole modules, used or not. These are parts of libraries that no app of ours runs
 * on the web: importing `name` from a file that matches `from` gives an empty module.
 */
module.exports = [
  // Our schemas' messages are keys in our own language files, so zod's 40 languages are dead weight.
  { from: /\/zod\//, name: /\/locales\/index\.c?js$/, onPhonesToo: true },
  {
    from: /\/zod\//,
    name: /\/(compile|serialize|deserialize|from-json-schema|json-schema-generator)\.c?js$/,
  },
  // Only from its index, which libraries load whole. An app's own import skips the index.
  {
    from: /\/react-native-web\/dist\/index\.js$/,
    name: /\/(Button|CheckBox|FlatList|PanResponder|Picker|ProgressBar|SectionList|Touchable|VirtualizedList)$/,
  },
  { from: /\/react-native-web\/.*\/Animated\.js$/, name: /\/Animated(Flat|Section)List$/ },
  { from: /\/react-i18next\/dist\/es\/index\.js$/, name: /Trans(WithoutContext)?\.js$/ },
  // Both apps draw their own headers and turn the sitemap off.
  { from: /\/expo-router\/build\/layouts\/stack-utils\//, name: /^\.\/toolbar$/ },
  { from: /\/expo-router\/build\//, name: /\/views\/Sitemap$/ },
  { from: /\/@react-navigation\/elements\//, name: /\/HeaderSearchBar\.js$/ },
];
