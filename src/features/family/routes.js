export const familyRoutes = [];
