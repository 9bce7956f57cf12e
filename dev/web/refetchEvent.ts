/** Dispatched on the app's window to make it refetch, as on a return to the foreground. */
export const REFETCH_EVENT = 'noonplate:refetch';
