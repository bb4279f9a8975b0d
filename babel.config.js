module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Gradle starts the bundler from android/, so the alias names its own base.
    ['module-resolver', { cwd: __dirname, alias: { '@': './src' } }],
    ['module:react-native-dotenv', { quiet: true }],
    // Reanimated needs its plugin to run last.
    'react-native-worklets/plugin',
  ],
};
