import { Header, QueryPlaceholder, Screen, type QueryState } from '@/shared/components';

type FormPlaceholderProps = { title: string; queries: QueryState<unknown>[] };

/** The form's frame while any of `queries` loads or has failed. */
export function FormPlaceholder({ title, queries }: FormPlaceholderProps) {
  const failedQueries = queries.filter((query) => query.error);
  return (
    <Screen header={<Header title={title} leading="close" />}>
      <QueryPlaceholder
        query={{
          ...failedQueries[0],
          refetch: () => Promise.all(failedQueries.map((query) => query.refetch())),
        }}
      />
    </Screen>
  );
}
