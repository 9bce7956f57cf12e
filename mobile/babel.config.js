const path = require('node:path');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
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
  ],
};
