export { MainStack as default } from '../../src/components/shell/MainStack';

/** Puts the tabs beneath a screen that a link or a push opens at launch. */
export const unstable_settings = { anchor: '(tabs)' };
