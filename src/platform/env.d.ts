/** `.env`, inlined by react-native-dotenv. */
declare module '@env' {
  export const GOOGLE_MAPS_API_KEY: string | undefined;
  export const CHINA_TILE_URL: string | undefined;
  export const CHINA_TILE_DATUM: string | undefined;
  export const CHINA_TILE_ATTRIBUTION: string | undefined;
  export const GEOCODER_URL: string | undefined;
}
