import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { SkeletonCards } from './Skeleton';

/** The part of an RTK Query hook's result that the shared components read. */
export type QueryState<Data> = {
  data?: Data;
  error?: unknown;
  isFetching?: boolean;
  fulfilledTimeStamp?: number;
  refetch: () => unknown;
};

type QueryPlaceholderProps = {
  query: QueryState<unknown>;
  /** Defaults to `SkeletonCards`. */
  skeleton?: ReactNode;
  errorTitle?: string;
};

/** The error or loading state of a query that has no data. */
export function QueryPlaceholder({
  query,
  skeleton = <SkeletonCards />,
  errorTitle,
}: QueryPlaceholderProps) {
  if (!query.error || query.isFetching) return skeleton;
  return <ErrorState error={query.error} title={errorTitle} onRetry={() => query.refetch()} />;
}

type QueryBoundaryProps<Data> = QueryPlaceholderProps & {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
};

/** Renders `children` once there is data, and keeps them through a failed refresh. */
export function QueryBoundary<Data>({ children, ...placeholderProps }: QueryBoundaryProps<Data>) {
  const { data } = placeholderProps.query;
  return data === undefined ? <QueryPlaceholder {...placeholderProps} /> : children(data);
}
