import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useLocateMe } from '../../hooks/useLocateMe';
import { useLocationNotice } from '../../hooks/useLocationNotice';
import { useEmptyNotice, useStatusNotice } from '../../hooks/useSearchNotices';
import { spacing } from '../../theme';
import EmptyState from '../EmptyState';
import Skeleton from '../Skeleton';

const SKELETON_BAR_WIDTHS = ['80%', '55%', '65%', '40%'];

const selectIsWaiting = ({ search, device }) =>
  search.status === 'loading' || device.locationStatus === 'locating';

/** What the list shows when it has no rows. The map, which is always mounted, announces notices. */
export default function ListPlaceholder() {
  const navigation = useNavigation();
  const locateMe = useLocateMe();
  const isWaiting = useSelector(selectIsWaiting);
  const emptyNotice = useEmptyNotice();
  const statusNotice = useStatusNotice();
  const locationNotice = useLocationNotice();
  const isOnline = useSelector((state) => state.device.isOnline);
  const chooseTown = { label: 'Choose a town', onPress: () => navigation.navigate('PlaceSearch') };

  const notice = emptyNotice ?? (isWaiting ? null : (statusNotice ?? locationNotice));
  if (notice) {
    const needsAction = isOnline && !notice.actions?.length;
    return (
      <EmptyState {...notice} actions={needsAction ? [chooseTown] : notice.actions} isSilent />
    );
  }

  if (isWaiting) {
    return (
      <View style={styles.skeleton}>
        <Skeleton
          label="Loading stations"
          rowCount={4}
          circleSize={52}
          barWidths={SKELETON_BAR_WIDTHS}
        />
      </View>
    );
  }

  return (
    <EmptyState
      icon="compass-outline"
      message="Where do you need a station?"
      detail="Search a town, or use your location to see what’s nearby."
      actions={[chooseTown, { label: 'Use my location', onPress: locateMe }]}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { marginHorizontal: spacing.lg },
});
