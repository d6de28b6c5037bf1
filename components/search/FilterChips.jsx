import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { FILTERS } from '../../helpers/results';
import { useServices } from '../../hooks/useServices';
import { filterToggled } from '../../store/searchSlice';
import { selectFilters } from '../../store/selectors';
import { colors, radii, spacing, TOUCH_TARGET } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

function FilterChips() {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const filters = useSelector(selectFilters);

  function toggleFilter(name) {
    haptics.playSelection();
    dispatch(filterToggled(name));
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.row}
    >
      {FILTERS.map(({ name, label }) => (
        <Touchable
          key={name}
          role="checkbox"
          aria-label={label}
          aria-checked={filters[name]}
          style={[styles.chip, filters[name] && styles.selectedChip]}
          contentStyle={styles.content}
          onPress={() => toggleFilter(name)}
        >
          {filters[name] && <Icon name="checkmark" size={16} color={colors.onAccent} />}
          <AppText variant="secondaryStrong" color={filters[name] ? colors.onAccent : colors.text}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}

export default memo(FilterChips);

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  chip: {
    minHeight: TOUCH_TARGET,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.accent },
});
