/** Screens of this feature, as props of `Stack.Screen`. */
export const settingsRoutes = [];
