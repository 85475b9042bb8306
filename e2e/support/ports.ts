export const APP_PORT = Number(process.env.E2E_PORT ?? 8790);
export const API_PORT = APP_PORT + 1;
