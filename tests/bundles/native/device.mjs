// There is no layout: every view is said to fill the window.
export const WINDOW = { x: 0, y: 0, width: 390, height: 844 };
export const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
export const KEYBOARD_HEIGHT = 300;
