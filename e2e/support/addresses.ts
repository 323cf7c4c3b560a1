/** With `E2E_REUSE_DEV=1`, tests use a running `npm run dev` instead of a stack of their own. */
export const REUSES_DEV_STACK = process.env.E2E_REUSE_DEV === '1';

const devPort = Number(process.env.PORT || 8000);

export const API_PORT = REUSES_DEV_STACK ? devPort : devPort + 4;
export const APP_PORT = REUSES_DEV_STACK ? Number(process.env.EXPO_PORT || 8081) : devPort + 6;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;
