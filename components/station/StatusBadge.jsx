import { formatStatus, getDisplayedStatus } from '../../helpers/labels';
import { colors } from '../../theme';
import Badge from '../Badge';

const STATUS_COLORS = { open: colors.high, seasonal: colors.seasonal, after_hours: colors.accent };

export default function StatusBadge({ reliability, openNow }) {
  const status = getDisplayedStatus(reliability, openNow);
  return (
    <Badge label={formatStatus(status)} color={STATUS_COLORS[status] ?? colors.secondaryText} />
  );
}
