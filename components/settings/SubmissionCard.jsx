import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { formatAge, getAgeInDays } from '../../helpers/dates';
import {
  getRefusalMessage,
  getSubmissionType,
  isWithdrawable,
  MAX_ATTEMPT_COUNT,
  needsManualRetry,
} from '../../helpers/submissions';
import { usePendingAction } from '../../hooks/usePendingAction';
import { selectToday } from '../../store/selectors';
import { retrySubmission } from '../../store/submissionThunks';
import { colors, spacing } from '../../theme';
import AppButton from '../AppButton';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import Icon from '../Icon';

const STATES = {
  pending_send: {
    label: 'Pending send',
    color: colors.accent,
    hint: 'It will send when you have a connection.',
  },
  submitted: { label: 'Submitted', color: colors.seasonal },
  resolved: {
    label: 'Resolved',
    color: colors.high,
    hint: 'A moderator acted on this. Thank you.',
  },
  rejected: {
    label: 'Rejected',
    color: colors.secondaryText,
    hint: 'A moderator couldn’t confirm this.',
  },
};

function describeState(submission) {
  if (submission.refusalCode) {
    return {
      label: 'Not accepted',
      color: colors.low,
      hint: getRefusalMessage(submission.refusalCode),
    };
  }
  if (needsManualRetry(submission)) {
    return { ...STATES.pending_send, hint: `It didn’t send after ${MAX_ATTEMPT_COUNT} tries.` };
  }
  return STATES[submission.state];
}

export default function SubmissionCard({ submission, onWithdraw }) {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  // A submission restored from the server has no title of its own.
  const stationTitle = useSelector(
    (state) => submission.stationTitle ?? state.stationCache.stations[submission.stationId]?.title,
  );
  const [retrySend, isRetrying] = usePendingAction(() => dispatch(retrySubmission(submission.id)));
  const type = getSubmissionType(submission);
  const { label, color, hint } = describeState(submission);

  const actions = [
    (needsManualRetry(submission) || isRetrying) && {
      label: 'Retry',
      icon: 'refresh',
      isLoading: isRetrying,
      onPress: retrySend,
    },
    isWithdrawable(submission) && {
      label: submission.refusalCode ? 'Remove' : 'Withdraw',
      variant: 'secondary',
      onPress: () => onWithdraw(submission),
    },
  ].filter(Boolean);

  return (
    <Card style={styles.card}>
      <View accessible style={styles.texts}>
        <View style={styles.header}>
          <View style={styles.type}>
            <Icon name={type.icon} color={colors.accent} />
            <AppText variant="bodyStrong" style={styles.typeLabel}>
              {type.label}
            </AppText>
          </View>
          <Badge label={label} color={color} />
        </View>
        <AppText>{stationTitle ?? 'Dump station'}</AppText>
        {Boolean(submission.note) && (
          <AppText variant="secondary" color={colors.secondaryText}>
            “{submission.note}”
          </AppText>
        )}

        {hint && (
          <AppText variant="caption" color={color}>
            {hint}
          </AppText>
        )}
      </View>
      <View style={styles.footer}>
        <AppText variant="caption" color={colors.secondaryText} style={styles.date}>
          Seen {formatAge(getAgeInDays(submission.seenOn, today))}
        </AppText>
        <View style={styles.actions}>
          {actions.map((action) => (
            <AppButton key={action.label} {...action} />
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginHorizontal: spacing.lg, marginBottom: spacing.md },
  texts: { gap: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  type: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  typeLabel: { flexShrink: 1 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  date: { flexGrow: 1 },
  actions: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
