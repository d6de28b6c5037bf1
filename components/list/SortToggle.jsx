import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../../hooks/useServices';
import { sortOrderChanged } from '../../store/searchSlice';
import { colors, radii, spacing, TOUCH_TARGET } from '../../theme';
import AppText from '../AppText';
import Touchable from '../Touchable';

const SORT_OPTIONS = [
  { value: 'distance', label: 'Distance' },
  { value: 'reliability', label: 'Reliability' },
];

export default function SortToggle() {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const sortOrder = useSelector((state) => state.search.sortOrder);

  function selectSortOrder(value) {
    haptics.playSelection();
    dispatch(sortOrderChanged(value));
  }

  return (
    <View role="radiogroup" aria-label="Sort order" style={styles.track}>
      {SORT_OPTIONS.map(({ value, label }) => (
        <Touchable
          key={value}
          role="radio"
          aria-label={`Sort by ${value}`}
          aria-checked={value === sortOrder}
          style={[styles.option, value === sortOrder && styles.selectedOption]}
          contentStyle={styles.content}
          onPress={() => selectSortOrder(value)}
        >
          <AppText
            variant="secondaryStrong"
            color={value === sortOrder ? colors.onAccent : colors.text}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.surface },
  option: { flex: 1, minHeight: TOUCH_TARGET, borderRadius: radii.pill },
  selectedOption: { backgroundColor: colors.accent },
  content: { alignItems: 'center', justifyContent: 'center', padding: spacing.xs },
});
