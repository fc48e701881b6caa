import { persistEndpoint } from '@/shared/api';
import { api, type ChatMessage, type ChatMessagePage } from '@/shared/api/generated';
import type { AppDispatch, RootState } from '@/state';

const PAGE_SIZE = 30;
const PERSISTED_CHAT_COUNT = 5;
export const UNREAD_TAG = { type: 'Chat', id: 'unread' } as const;

const chatApi = api
  .enhanceEndpoints({
    endpoints: {
      listUnreadChats: { providesTags: [UNREAD_TAG] },
      markChatRead: { invalidatesTags: [UNREAD_TAG] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      messagePages: build.infiniteQuery<ChatMessagePage, string, string | null>({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: (page) => page.nextCursor,
        },
        query: ({ queryArg: timeslotId, pageParam }) => ({
          url: `/api/v1/timeslots/${timeslotId}/messages`,
          params: { cursor: pageParam ?? undefined, limit: PAGE_SIZE },
        }),
        providesTags: (_result, _error, timeslotId) => [{ type: 'Chat', id: timeslotId }],
      }),
    }),
  });

persistEndpoint(chatApi.endpoints.messagePages, PERSISTED_CHAT_COUNT);

export const {
  useCreateMessageMutation,
  useDeleteMessageMutation,
  useListUnreadChatsQuery,
  useMarkChatReadMutation,
  useMessagePagesInfiniteQuery,
} = chatApi;

function updateCachedPages(timeslotId: string, updatePages: (pages: ChatMessagePage[]) => void) {
  return (dispatch: AppDispatch, getState: () => RootState) => {
    dispatch(
      chatApi.util.updateQueryData('messagePages', timeslotId, ({ pages }) => updatePages(pages)),
    );
    // The response in flight may be older than this change and would overwrite it.
    if (chatApi.endpoints.messagePages.select(timeslotId)(getState()).isLoading) {
      dispatch(chatApi.util.invalidateTags([{ type: 'Chat', id: timeslotId }]));
    }
  };
}

/** The sender gets a message twice, in the response and over the socket. */
export function addCachedMessage(message: ChatMessage) {
  return updateCachedPages(message.timeslotId, (pages) => {
    if (pages.some((page) => page.items.some(({ id }) => id === message.id))) return;
    pages[0]?.items.unshift(message);
    pages[0]?.items.sort(
      (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
    );
  });
}

export function removeCachedMessage({ id, timeslotId }: Pick<ChatMessage, 'id' | 'timeslotId'>) {
  return updateCachedPages(timeslotId, (pages) => {
    for (const page of pages) page.items = page.items.filter((message) => message.id !== id);
  });
}
