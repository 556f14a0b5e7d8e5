export const FAKE_SERVER_PORT = 4010;
export const PHONE_METRO_PORT = 8081;
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8082);
