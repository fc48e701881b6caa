import { createTestStore, stubEndpoint } from '@test';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { createPagedQuery } from './createPagedQuery';
import { api } from './generated';

const useGamePages = createPagedQuery(api.endpoints.listMyGames);

it('appends the page at the cursor', async () => {
  stubEndpoint('listMyGames', ({ params }) =>
    params.cursor === 'next'
      ? { items: ['second'], nextCursor: null }
      : { items: ['first'], nextCursor: 'next' },
  );
  const store = createTestStore();
  const { result } = renderHook(() => useGamePages({ scope: 'past' }), {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  await waitFor(() => expect(result.current.hasNextPage).toBe(true));

  act(() => result.current.fetchNextPage());

  await waitFor(() => expect(result.current.items).toEqual(['first', 'second']));
  expect(result.current.hasNextPage).toBe(false);
});
