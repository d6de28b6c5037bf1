import { colors } from '../theme';
import AppText from './AppText';

export default function SectionLabel(textProps) {
  return (
    <AppText variant="secondaryStrong" color={colors.secondaryText} role="heading" {...textProps} />
  );
}
