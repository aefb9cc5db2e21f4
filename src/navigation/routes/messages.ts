export const messageRoutes = {};
