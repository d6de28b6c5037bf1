import { useCallback, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import AppDialog from '../components/AppDialog';
import BackBar from '../components/BackBar';
import Banner from '../components/Banner';
import EmptyState from '../components/EmptyState';
import PullToRefresh from '../components/PullToRefresh';
import Screen from '../components/Screen';
import ScreenTitle from '../components/ScreenTitle';
import SubmissionCard from '../components/settings/SubmissionCard';
import { MESSAGES } from '../helpers/messages';
import { useRefreshOnFocus } from '../hooks/useRefreshOnFocus';
import { refreshSubmissions } from '../store/queueThunks';
import { selectSubmissions } from '../store/selectors';
import { withdrawSubmission } from '../store/submissionThunks';
import { spacing } from '../theme';

const SYNC_FAILURES = {
  offline: {
    icon: 'cloud-offline-outline',
    message: 'Offline: moderators’ decisions may be out of date',
  },
  busy: { icon: 'hourglass-outline', message: MESSAGES.busy, detail: 'Pull down to retry.' },
};

export default function MyReportsScreen() {
  const dispatch = useDispatch();
  const submissions = useSelector(selectSubmissions);
  const { status, refresh } = useRefreshOnFocus(
    useCallback(() => dispatch(refreshSubmissions()), [dispatch]),
  );
  const [withdrawal, setWithdrawal] = useState({ submission: null, isConfirming: false });

  const askToWithdraw = (submission) => setWithdrawal({ submission, isConfirming: true });
  const closeDialog = () => setWithdrawal({ ...withdrawal, isConfirming: false });

  function confirmWithdrawal() {
    closeDialog();
    dispatch(withdrawSubmission(withdrawal.submission.id));
  }

  return (
    <Screen>
      <BackBar />
      <FlatList
        data={submissions}
        keyExtractor={(submission) => submission.id}
        renderItem={({ item }) => <SubmissionCard submission={item} onWithdraw={askToWithdraw} />}
        refreshControl={<PullToRefresh onRefresh={refresh} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScreenTitle title="My reports" />
            {submissions.length > 0 && SYNC_FAILURES[status] && (
              <Banner {...SYNC_FAILURES[status]} />
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="flag-outline"
            message="No reports yet"
            detail="After a stop, open the station and tap “It worked” or “Report issue”. What you send shows up here."
          />
        }
      />
      <AppDialog
        isVisible={withdrawal.isConfirming}
        title={`Withdraw this ${withdrawal.submission?.kind}?`}
        message="It will be deleted, and won’t count toward the station’s score."
        actions={[
          { label: 'Yes, withdraw', variant: 'destructive', onPress: confirmWithdrawal },
          { label: 'Keep it', variant: 'text', onPress: closeDialog },
        ]}
        onDismiss={closeDialog}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
