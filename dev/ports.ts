export const DEV_API_PORT = 3000;
export const DEV_APP_PORT = 5173;
