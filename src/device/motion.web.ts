// Asked of the browser directly, which keeps Reanimated out of the first download.
export const useReducedMotion = (): boolean => matchMedia('(prefers-reduced-motion: reduce)').matches;
