import { colors } from '../../theme';
import AppText from '../AppText';

const STATE_COLORS = {
  open: colors.text,
  closed: colors.accent,
  closed_for_season: colors.seasonal,
};

export default function OpenNowText({ openNow, variant = 'captionStrong' }) {
  if (!openNow) return null;
  return (
    <AppText variant={variant} color={STATE_COLORS[openNow.state]}>
      {openNow.text}
    </AppText>
  );
}
