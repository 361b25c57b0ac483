export const assessmentsRoutes = [];
