export const API_PORT = Number(process.env.EXPO_PUBLIC_API_PORT ?? 8000);
