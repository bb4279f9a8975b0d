module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Gradle starts the bundler from android/, so the alias names its own base.
    ['module-resolver', { cwd: __dirname, alias: { '@': './src' } }],
    // A build stops at a missing setting, and names it.
    ['module:react-native-dotenv', { allowUndefined: false, quiet: true }],
    // Reanimated needs its plugin to run last.
    'react-native-worklets/plugin',
  ],
};
