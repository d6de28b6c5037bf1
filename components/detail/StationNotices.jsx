import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { formatAge, getAgeInDays, toLocalDate } from '../../helpers/dates';
import { MESSAGES } from '../../helpers/messages';
import { isPending } from '../../helpers/submissions';
import { selectSubmissions, selectToday } from '../../store/selectors';
import { colors } from '../../theme';
import Banner from '../Banner';

const OVERRIDE_COLORS = { open: colors.high, closed: colors.low, seasonal: colors.seasonal };

const REFRESH_FAILURES = {
  offline: { icon: 'cloud-offline-outline', message: 'Offline: showing saved details' },
  busy: {
    icon: 'hourglass-outline',
    message: MESSAGES.busy,
    detail: 'Showing saved details. Pull down to retry.',
  },
};

/** What a traveler should know before reading the score. */
export default function StationNotices({ station, reliability, refreshStatus }) {
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const ownPending = useSelector(selectSubmissions).find(
    (submission) => submission.stationId === station.id && isPending(submission),
  );
  const override = station.statusOverride;
  const overrideAge = override && formatAge(getAgeInDays(toLocalDate(override.setAt), today));
  const openMyReports = () => navigation.navigate('MyReports');

  return (
    <>
      {override && (
        <Banner
          icon="shield-checkmark-outline"
          color={OVERRIDE_COLORS[override.status]}
          message={`A moderator marked this ${override.status} ${overrideAge}`}
          detail={override.note || null}
          isSilent
        />
      )}
      {reliability.status === 'closed_reported' && (
        <Banner
          icon="warning-outline"
          color={colors.low}
          message="Travelers found this station closed"
          detail="At least two said so in the last 30 days. Check before you drive there."
          isSilent
        />
      )}
      {ownPending && (
        <Banner
          icon="cloud-upload-outline"
          message={`Your ${ownPending.kind} is pending send`}
          detail="It’s saved on your phone, and counts once it’s sent."
          actions={[{ label: 'See my reports', variant: 'secondary', onPress: openMyReports }]}
          isSilent
        />
      )}
      {!ownPending && REFRESH_FAILURES[refreshStatus] && (
        <Banner {...REFRESH_FAILURES[refreshStatus]} />
      )}
    </>
  );
}
