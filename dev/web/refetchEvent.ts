/** Dispatched on the app's window to make it refetch its queries. */
export const REFETCH_EVENT = 'noonplate:refetch';
