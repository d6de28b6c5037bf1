import { formatPlace, getCountryName } from '../../helpers/places';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';

export default function PlaceList({ title, icon, places, onSelect }) {
  return (
    <RowGroup title={title}>
      {places.map((place) => (
        <ListRow
          key={place.id}
          icon={icon}
          label={formatPlace(place)}
          value={getCountryName(place)}
          onPress={() => onSelect(place)}
        />
      ))}
    </RowGroup>
  );
}
