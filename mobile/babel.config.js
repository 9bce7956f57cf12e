const path = require('node:path');

const appPlugins = [
  [
    'module:react-native-dotenv',
    {
      path: path.resolve(__dirname, process.env.ENVFILE ?? '.env'),
      // Defines only the keys that the file sets, because the native builds read the same file.
      safe: true,
      quiet: true,
    },
  ],
  ['module-resolver', { cwd: __dirname, alias: { '@': './src' } }],
];

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  overrides: [
    {
      // Libraries need neither plugin, and would take twice as long to transform.
      exclude: filePath => filePath?.includes('node_modules'),
      plugins: appPlugins,
    },
  ],
};
