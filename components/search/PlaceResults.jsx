import { useSelector } from 'react-redux';

import { MESSAGES } from '../../helpers/messages';
import { filterPlaces, MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from '../../helpers/places';
import Banner from '../Banner';
import EmptyState from '../EmptyState';
import Skeleton from '../Skeleton';
import PlaceList from './PlaceList';

const NOTICES = {
  too_short: {
    icon: 'map-outline',
    message: 'Where are you headed?',
    detail: `Type at least ${MIN_QUERY_LENGTH} letters of a town in the US or Canada.`,
  },
  too_long: {
    icon: 'text-outline',
    message: 'That’s too long for a town name',
    detail: `Use ${MAX_QUERY_LENGTH} characters or fewer.`,
  },
  loaded: {
    icon: 'trail-sign-outline',
    message: 'No town by that name in the US or Canada. Try a nearby town.',
  },
  outside_coverage: {
    icon: 'earth-outline',
    message: MESSAGES.outsideCoverage,
    detail: 'Try a town on the US side of the border.',
  },
  offline: {
    icon: 'cloud-offline-outline',
    message: 'No connection',
    detail:
      'Finding a new town needs a signal. Recent towns and saved areas on the map still work.',
  },
  busy: { icon: 'hourglass-outline', message: MESSAGES.busy },
};

const STATUSES_WITH_RECENT_PLACES = ['too_short', 'offline', 'busy'];

export default function PlaceResults({ text, search: { status, places, retrySearch }, onSelect }) {
  const recentPlaces = useSelector((state) => state.search.recentPlaces);
  const isOnline = useSelector((state) => state.device.isOnline);

  if (places.length > 0) {
    return <PlaceList icon="location-outline" places={places} onSelect={onSelect} />;
  }
  if (status === 'loading') {
    return <Skeleton label="Searching towns" rowCount={3} circleSize={20} barWidths={['60%']} />;
  }

  const hasFailed = status === 'offline' || status === 'busy';
  const actions =
    hasFailed && isOnline ? [{ label: 'Try again', icon: 'refresh', onPress: retrySearch }] : [];
  const offeredPlaces = STATUSES_WITH_RECENT_PLACES.includes(status)
    ? filterPlaces(recentPlaces, text)
    : [];
  if (offeredPlaces.length === 0) return <EmptyState {...NOTICES[status]} actions={actions} />;

  return (
    <>
      {hasFailed && <Banner {...NOTICES[status]} actions={actions} />}
      <PlaceList
        title="Recent towns"
        icon="time-outline"
        places={offeredPlaces}
        onSelect={onSelect}
      />
    </>
  );
}
