import { QueryClient } from '@tanstack/react-query';

/** A failure is shown at once, with Retry, and nothing waits unseen for the network to return. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always', refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});
