import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import { getStationReference } from '../../helpers/station';
import { hasDuplicate } from '../../helpers/submissions';
import { usePendingAction } from '../../hooks/usePendingAction';
import { selectSubmissions } from '../../store/selectors';
import { confirmStation } from '../../store/submissionThunks';
import { colors } from '../../theme';
import AppText from '../AppText';
import ButtonRow from '../ButtonRow';
import Card from '../Card';

function getPrompt({ freshness, openReports }) {
  const request = 'Tell the next traveler what you found.';
  const isUnvisited = freshness === 'stale' && openReports.length === 0;
  return isUnvisited ? `No one has checked this station in over a year. ${request}` : request;
}

/** Calls `onAnswer` when the traveler has confirmed, or goes to report an issue. */
export default function FeedbackCard({ station, reliability, onAnswer }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const hasConfirmed = useSelector((state) =>
    hasDuplicate(
      selectSubmissions(state),
      { kind: 'confirmation', stationId: station.id },
      Date.now(),
    ),
  );
  const [confirmVisit, isConfirming] = usePendingAction(async () => {
    await dispatch(confirmStation(station));
    onAnswer();
  });
  const isConfirmed = hasConfirmed && !isConfirming;

  function openReportForm() {
    onAnswer();
    navigation.navigate('ReportIssue', { station: getStationReference(station) });
  }

  return (
    <Card>
      <AppText variant="subheading" role="heading">
        {isConfirmed ? 'You said it worked' : 'Been here today?'}
      </AppText>
      <AppText variant="secondary" color={colors.secondaryText}>
        {isConfirmed ? 'Thanks. You can withdraw that in My reports.' : getPrompt(reliability)}
      </AppText>
      <ButtonRow
        actions={[
          !isConfirmed && {
            label: 'It worked',
            icon: 'checkmark-circle',
            variant: 'positive',
            isLoading: isConfirming,
            onPress: confirmVisit,
          },
          {
            label: 'Report issue',
            icon: 'flag-outline',
            variant: 'secondary',
            onPress: openReportForm,
          },
        ].filter(Boolean)}
      />
    </Card>
  );
}
