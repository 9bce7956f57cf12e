// sessionStorage keys. The storage is separate per tab and shared by the panel and its iframe.
export const TOKEN_KEY = 'noonplate.token';
export const CACHE_KEY_PREFIX = 'noonplate.cache.';
export const DEVICE_SETTINGS_KEY = 'noonplate.deviceSettings';
export const LAUNCH_SESSION_KEY = 'noonplate.launchSession';
export const OPENED_PUSH_KEY = 'noonplate.openedPush';
