/**
 * A browser swaps screens with no transition, so the second half of a double click would land on
 * whatever the first uncovered. A phone's presses carry no click count.
 */
export const withoutEcho = (onPress) => (event) => event?.nativeEvent.detail !== 2 && onPress();
