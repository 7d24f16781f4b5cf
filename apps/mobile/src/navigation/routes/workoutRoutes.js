export const workoutRoutes = [];
