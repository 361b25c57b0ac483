export const rewriteRoutes = [];
