declare module '@env' {
  export const API_BASE_URL: string | undefined;
}
