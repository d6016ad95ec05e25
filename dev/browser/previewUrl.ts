export const DEV_SERVER_PORT = 8081;
export const PREVIEW_PATH = '/preview.html';
export const DEV_SERVER_URL = `http://localhost:${DEV_SERVER_PORT}`;
