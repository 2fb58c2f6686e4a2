export const LOGO_SIZE = 100;

/** A drop, graduated like a measuring glass. */
export const LOGO_PATH = [
  'M47.4 5.4Q50 2.4 52.6 5.4',
  'C60 14 71.5 27.5 78.2 42.5',
  'H58a2.75 2.75 0 0 0 0 5.5H80.4Q81.7 51.7 82.4 55.5',
  'H68a2.75 2.75 0 0 0 0 5.5H83Q83.1 64.8 82.5 68.5',
  'H58a2.75 2.75 0 0 0 0 5.5H81',
  'A33 33 0 0 1 17 62.5',
  'C17 42 36 18.7 47.4 5.4Z',
].join('');
