import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { formatDistance } from '../../helpers/distance';
import { selectAlternative, selectUnits } from '../../store/selectors';
import RowGroup from '../RowGroup';
import StationSummary from '../station/StationSummary';

export default function Alternative({ stationId }) {
  const navigation = useNavigation();
  const units = useSelector(selectUnits);
  const alternative = useSelector((state) => selectAlternative(state, stationId));
  if (!alternative) return null;

  return (
    <RowGroup
      title={`A better bet, ${formatDistance(alternative.distanceMiles, units)} from this station`}
    >
      <StationSummary
        result={alternative}
        onPress={() => navigation.push('StationDetail', { stationId: alternative.station.id })}
      />
    </RowGroup>
  );
}
