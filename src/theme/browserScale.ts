/** The phones enlarge text by themselves, and report it as `fontScale`. */
export const BROWSER_SCALE: number = 1;
