import { useSelector } from 'react-redux';

import { formatAge, getAgeInDays } from '../../helpers/dates';
import { getSubmissionType, groupReportsByType } from '../../helpers/submissions';
import { formatCount } from '../../helpers/text';
import { selectToday } from '../../store/selectors';
import RowGroup from '../RowGroup';
import InfoRow from './InfoRow';

export default function OpenReports({ reports }) {
  const today = useSelector(selectToday);
  if (reports.length === 0) return null;

  return (
    <RowGroup title="What travelers reported">
      {groupReportsByType(reports).map(({ type, count, lastSeenOn }) => {
        const { icon, label } = getSubmissionType({ type });
        const age = formatAge(getAgeInDays(lastSeenOn, today));
        return (
          <InfoRow
            key={type}
            icon={icon}
            label={`${formatCount(count, 'report')} · last seen ${age}`}
            value={label}
          />
        );
      })}
    </RowGroup>
  );
}
