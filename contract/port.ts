/** Where the backend listens without PORT, and so where the app looks for it in development. */
export const DEFAULT_BACKEND_PORT = 8787;
