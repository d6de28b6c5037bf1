import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import AppText from '../components/AppText';
import ListRow from '../components/ListRow';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import ScreenTitle from '../components/ScreenTitle';
import DeleteDataRow from '../components/settings/DeleteDataRow';
import SearchSettings from '../components/settings/SearchSettings';
import { isPending } from '../helpers/submissions';
import { useServices } from '../hooks/useServices';
import { cacheCleared } from '../store/actions';
import { selectSubmissions } from '../store/selectors';
import { toastShown } from '../store/toastSlice';
import { colors, spacing } from '../theme';

export default function SettingsScreen({ navigation }) {
  const dispatch = useDispatch();
  const { appVersion } = useServices();
  const pendingCount = useSelector(selectSubmissions).filter(isPending).length;
  const savedCount = useSelector((state) => Object.keys(state.stationCache.stations).length);

  function clearCache() {
    dispatch(cacheCleared());
    dispatch(toastShown('Cached stations cleared.'));
  }

  return (
    <Screen isInTab>
      <ScrollView contentContainerStyle={styles.content}>
        <ScreenTitle title="Settings" />
        <SearchSettings />
        <RowGroup title="Reports">
          <ListRow
            icon="flag-outline"
            label="My reports"
            badge={pendingCount > 0 ? `${pendingCount} pending send` : null}
            onPress={() => navigation.navigate('MyReports')}
          />
        </RowGroup>
        <RowGroup title="Data">
          <ListRow
            icon="refresh-outline"
            label="Clear cached stations"
            value={`${savedCount} saved`}
            onPress={clearCache}
          />
          <DeleteDataRow />
        </RowGroup>
        <AppText variant="caption" color={colors.secondaryText} style={styles.credits}>
          DumpScout {appVersion}
          {'\n'}Stations © OpenStreetMap contributors (ODbL)
          {'\n'}Towns © GeoNames (CC BY 4.0)
        </AppText>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, padding: spacing.lg, paddingTop: spacing.sm },
  credits: { textAlign: 'center' },
});
