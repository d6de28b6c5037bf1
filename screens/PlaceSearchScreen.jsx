import { useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import IconButton from '../components/IconButton';
import Screen from '../components/Screen';
import PlaceResults from '../components/search/PlaceResults';
import SearchField from '../components/search/SearchField';
import { usePlaceSearch } from '../hooks/usePlaceSearch';
import { searchPlace } from '../store/searchThunks';
import { spacing } from '../theme';

export default function PlaceSearchScreen({ navigation }) {
  const dispatch = useDispatch();
  const [text, setText] = useState('');
  const search = usePlaceSearch(text);

  function selectPlace(place) {
    dispatch(searchPlace(place));
    if (navigation.isFocused()) navigation.goBack();
  }

  function selectFirstSuggestion() {
    if (search.status === 'loaded' && search.places.length > 0) selectPlace(search.places[0]);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Screen>
        <View style={styles.header}>
          <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
          <SearchField
            value={text}
            isLoading={search.status === 'loading'}
            onChange={setText}
            onSubmit={selectFirstSuggestion}
          />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.results}>
          <PlaceResults text={text} search={search} onSelect={selectPlace} />
        </ScrollView>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  results: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
});
