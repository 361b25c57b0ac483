export const paywallRoutes = [];
