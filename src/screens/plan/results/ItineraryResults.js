import { EmptyResults } from './EmptyResults';
import { ItineraryList } from './ItineraryList';
import { ResultsSkeleton } from './ResultsSkeleton';
import { QueryContent } from '../../../components/QueryContent';
import { ScreenContent } from '../../../components/ScreenContent';
import { useItineraryResults } from '../../../hooks/useItineraryResults';

export function ItineraryResults({ search, places }) {
  const results = useItineraryResults(search);
  if (results.itineraries.length > 0) {
    return <ItineraryList search={search} places={places} results={results} />;
  }

  return (
    <ScreenContent>
      <QueryContent query={results.query} skeleton={<ResultsSkeleton />}>
        {/* Without a reason, every itinerary was on a date when the pass is not valid. */}
        {({ emptyReason = 'not_covered_by_pass' }) => <EmptyResults reason={emptyReason} />}
      </QueryContent>
    </ScreenContent>
  );
}
