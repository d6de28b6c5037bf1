import { StackActions, useNavigation } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { confirmStation } from '../store/submissionThunks';
import { visitQuestionClosed } from '../store/visitSlice';
import { colors } from '../theme';
import AppButton from './AppButton';
import AppText from './AppText';
import BottomCard from './BottomCard';
import ButtonRow from './ButtonRow';

/** Asks how it went at the station that the traveler last took directions to. */
export default function VisitCard() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const visit = useSelector((state) => state.visit.due);
  const question = visit && `Did ${visit.station.title} work?`;
  useAnnouncement(question);
  if (!visit) return null;

  const closeCard = () => dispatch(visitQuestionClosed());

  function confirmVisit() {
    closeCard();
    dispatch(confirmStation(visit.station, visit.startedAt));
  }

  function openReportForm() {
    closeCard();
    // A push, because navigating would hand this station to a form that is open for another.
    navigation.dispatch(StackActions.push('ReportIssue', { station: visit.station }));
  }

  return (
    <BottomCard isVisible hasBackdrop bottomInset={insets.bottom} onDismiss={closeCard}>
      <AppText variant="subheading" role="heading">
        {question}
      </AppText>
      <AppText variant="secondary" color={colors.secondaryText}>
        Your answer tells the next traveler whether it’s worth the drive.
      </AppText>
      <ButtonRow
        actions={[
          { label: 'It worked', icon: 'checkmark-circle', onPress: confirmVisit },
          { label: 'Report issue', icon: 'flag-outline', onPress: openReportForm },
        ]}
      />
      <AppButton label="Didn’t go" variant="text" onPress={closeCard} />
    </BottomCard>
  );
}
