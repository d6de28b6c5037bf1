import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { joinPhrases } from '../../helpers/text';
import { colors, spacing } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import { searchFieldStyles } from './searchFieldStyles';

/** Looks like the search field, and opens the screen that has the real one. */
export default function SearchBar() {
  const navigation = useNavigation();
  const placeName = useSelector((state) => state.search.area?.placeName);
  return (
    <Touchable
      aria-label={joinPhrases(['Search a town', placeName], ', showing ')}
      style={[searchFieldStyles.field, styles.bar]}
      contentStyle={searchFieldStyles.content}
      onPress={() => navigation.navigate('PlaceSearch')}
    >
      <Icon name="search-outline" color={colors.secondaryText} />
      <AppText
        color={placeName ? colors.text : colors.secondaryText}
        numberOfLines={1}
        style={styles.text}
      >
        {placeName ?? 'Search a town'}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: spacing.lg },
  text: { flex: 1, marginRight: spacing.lg },
});
