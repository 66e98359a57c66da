const USUAL_ROOT_SIZE = 16;

/** The browser's text size setting, which sizes given in pixels would otherwise ignore. */
export const BROWSER_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_ROOT_SIZE;
