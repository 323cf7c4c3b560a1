import { Header } from './Header';
import { QueryFallback, type QueryState } from './QueryContent';
import { Screen, ScrollContent } from './Screen';

/** Stands in for a screen whose header also depends on the query's data. */
export function QueryFallbackScreen({ query }: { query: QueryState }) {
  return (
    <Screen>
      <Header title="" />
      <ScrollContent>
        <QueryFallback query={query} />
      </ScrollContent>
    </Screen>
  );
}
