/** Returns the dev server's URLs, assuming that it runs on the bundler's `hostname`. */
export function getServerUrls(hostname: string) {
  return {
    apiUrl: process.env.EXPO_PUBLIC_API_URL || `http://${hostname}:8080`,
    devUrl: process.env.EXPO_PUBLIC_DEV_URL || `http://${hostname}:8081`,
  };
}
