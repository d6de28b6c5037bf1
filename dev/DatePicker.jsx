import AppDialog from '../components/AppDialog';
import Calendar from './Calendar';

export default function DatePicker({ isVisible, title, onDismiss, ...calendarProps }) {
  const actions = [{ label: 'Cancel', variant: 'text', onPress: onDismiss }];
  return (
    <AppDialog isVisible={isVisible} title={title} actions={actions} onDismiss={onDismiss}>
      <Calendar {...calendarProps} />
    </AppDialog>
  );
}
