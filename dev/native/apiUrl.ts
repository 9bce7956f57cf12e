export const API_PORT = 4000;

/** The iOS simulator shares the host's loopback interface; `adb reverse` forwards Android's. */
export const API_URL = `http://127.0.0.1:${API_PORT}`;
