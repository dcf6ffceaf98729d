import {QueryClient} from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Most queries read the device, and the others show their own offline state.
    queries: {networkMode: 'always', retry: false, refetchOnWindowFocus: false},
    mutations: {networkMode: 'always'},
  },
});

export const retryFailedQueries = () =>
  queryClient.refetchQueries({
    type: 'active',
    predicate: query => query.state.status === 'error',
  });
