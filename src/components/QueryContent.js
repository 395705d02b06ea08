import { ErrorState } from './ErrorState';

/**
 * Shows a query's data, also while a refresh is running or has failed. Without data it shows the
 * error, or else `skeleton`.
 *
 * @template Data
 * @param {{
 *   query: import('@tanstack/react-query').UseQueryResult<Data>,
 *   skeleton: import('react').ReactNode,
 *   children: (data: Data) => import('react').ReactNode,
 * }} props
 */
export function QueryContent({ query, skeleton, children }) {
  if (query.data !== undefined) return children(query.data);
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return skeleton;
}
