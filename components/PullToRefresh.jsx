import { RefreshControl } from 'react-native';

import { usePendingAction } from '../hooks/usePendingAction';
import { colors } from '../theme';

/** For a scroll view's `refreshControl`. Android passes the scroll view in as `children`. */
export default function PullToRefresh({ onRefresh, ...refreshControlProps }) {
  const [refresh, isRefreshing] = usePendingAction(onRefresh);
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
      {...refreshControlProps}
    />
  );
}
