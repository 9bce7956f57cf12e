/** The prefix that vite.config.ts proxies to the dev API. */
export const API_URL = `${window.location.origin}/api`;
