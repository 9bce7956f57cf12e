import '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the query's data on the device until sign-out. */
      isPersisted?: boolean;
    };
  }
}
