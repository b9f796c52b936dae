// On a phone nothing else writes to the app's storage, so it is read at launch alone. That also
// matters on iOS, where a read after a failed write returns the value that was never saved.
export const otherTabs = null;
