import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import { RADIUS_CHOICES_MILES } from '../../helpers/area';
import { formatRadius, resolveUnits } from '../../helpers/distance';
import { openSystemSettings } from '../../store/linkThunks';
import { changeDefaultRadius } from '../../store/searchThunks';
import { selectUnits } from '../../store/selectors';
import { settingsChanged } from '../../store/settingsSlice';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import PickerRow from './PickerRow';

const UNIT_NAMES = { miles: 'miles', km: 'kilometers' };

const PERMISSION_LABELS = {
  granted: 'Allowed',
  undetermined: 'Not set up',
  denied: 'Not allowed',
  blocked: 'Not allowed',
};

export default function SearchSettings() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const settings = useSelector((state) => state.settings);
  const units = useSelector(selectUnits);
  const autoUnits = useSelector((state) => resolveUnits('auto', state.device.regionCode));
  const permission = useSelector((state) => state.device.permission);

  const unitOptions = [
    { value: 'auto', label: `Auto (${UNIT_NAMES[autoUnits]})` },
    { value: 'miles', label: 'Miles' },
    { value: 'km', label: 'Kilometers' },
  ];
  const radiusOptions = RADIUS_CHOICES_MILES.map((miles) => ({
    value: miles,
    label: formatRadius(miles, units),
  }));

  function changeLocationPermission() {
    // iOS lists a permission in its settings only after the app has asked for it.
    if (permission === 'undetermined') navigation.navigate('LocationPrompt');
    else dispatch(openSystemSettings());
  }

  return (
    <RowGroup title="Search">
      <PickerRow
        icon="speedometer-outline"
        label="Units"
        options={unitOptions}
        value={settings.units}
        onChange={(value) => dispatch(settingsChanged({ units: value }))}
      />
      <PickerRow
        icon="locate-outline"
        label="Search radius"
        options={radiusOptions}
        value={settings.radiusMiles}
        onChange={(miles) => dispatch(changeDefaultRadius(miles))}
      />
      <ListRow
        icon="location-outline"
        label="Location"
        value={PERMISSION_LABELS[permission]}
        onPress={changeLocationPermission}
      />
    </RowGroup>
  );
}
