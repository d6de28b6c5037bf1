import { getDialablePhone } from '../../helpers/phone';
import { formatAccess, formatCoordinates, formatFacility } from '../../helpers/station';
import RowGroup from '../RowGroup';
import InfoRow from './InfoRow';

export default function AboutStation({ station }) {
  const facility = formatFacility(station);
  const phone = getDialablePhone(station);
  const { description, operator, address } = station;
  return (
    <RowGroup title="About this station">
      {description && (
        <InfoRow icon="document-text-outline" label="Description" value={description} />
      )}
      <InfoRow icon="key-outline" label="Who can use it" value={formatAccess(station)} />
      {operator && <InfoRow icon="business-outline" label="Operator" value={operator} />}
      {facility && <InfoRow icon="trail-sign-outline" label="Where" value={facility} />}
      {address && <InfoRow icon="home-outline" label="Address" value={address} />}
      {phone && <InfoRow icon="call-outline" label="Phone" value={phone.text} />}
      <InfoRow icon="location-outline" label="Coordinates" value={formatCoordinates(station)} />
    </RowGroup>
  );
}
