declare module '@env' {
  export const API_URL: string | undefined;
  export const GOOGLE_MAPS_ANDROID_API_KEY: string | undefined;
  export const GOOGLE_MAPS_IOS_API_KEY: string | undefined;
}
