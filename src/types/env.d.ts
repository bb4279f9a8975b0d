// The build settings, which react-native-dotenv compiles in. See .env.example.
declare module '@env' {
  export const REGISTRY_URL: string;
  export const DEMO_URL: string;
  export const SALES_URL: string;
  export const TRACKING_APP_URL: string;
}
