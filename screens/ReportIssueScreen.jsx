import { useEffect, useRef, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import AppButton from '../components/AppButton';
import BackBar from '../components/BackBar';
import DiscardDialog from '../components/report/DiscardDialog';
import FieldError from '../components/report/FieldError';
import NoteField from '../components/report/NoteField';
import PinField from '../components/report/PinField';
import SeenOnField from '../components/report/SeenOnField';
import TypeField from '../components/report/TypeField';
import Screen from '../components/Screen';
import ScreenTitle from '../components/ScreenTitle';
import { usePendingAction } from '../hooks/usePendingAction';
import { useReportForm } from '../hooks/useReportForm';
import { submitReport } from '../store/submissionThunks';
import { toastShown } from '../store/toastSlice';
import { spacing } from '../theme';

export default function ReportIssueScreen({ navigation, route }) {
  const { station } = route.params;
  const dispatch = useDispatch();
  const { fields, submitForm } = useReportForm(station);
  const scrollRef = useRef(null);
  const [isEditingNote, setIsEditingNote] = useState(false);
  const [failure, setFailure] = useState(null);
  const [isAccepted, setIsAccepted] = useState(false);

  async function submitValues(values) {
    setFailure(null);
    const message = await dispatch(submitReport(station, values));
    if (!message) setIsAccepted(true);
    else if (navigation.isFocused()) setFailure({ message, type: values.type });
    else dispatch(toastShown(message));
  }

  function scrollToError(errors) {
    if (errors.type) scrollRef.current.scrollTo({ y: 0 });
    else scrollRef.current.scrollToEnd();
  }

  const [sendReport, isSending] = usePendingAction(() => submitForm(submitValues, scrollToError));

  // Leaves after the render that has switched the discard question off.
  useEffect(() => {
    if (isAccepted && navigation.isFocused()) navigation.goBack();
  }, [isAccepted, navigation]);

  // The note is the last field, so the end of the form is what must stay above the keyboard.
  function revealNote() {
    if (isEditingNote) scrollRef.current.scrollToEnd();
  }

  // The map appears below the seven types, which is off screen on most phones.
  function revealPinField({ nativeEvent }) {
    scrollRef.current.scrollTo({ y: nativeEvent.layout.y - spacing.sm });
  }

  const hasInput = fields.note.value.trim() !== '' || fields.proposedPosition.value !== null;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Screen>
        <BackBar icon="close" label="Close" />
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.form}
          onLayout={revealNote}
          onContentSizeChange={revealNote}
        >
          <ScreenTitle title="What’s wrong?" subtitle={station.title} />
          <TypeField {...fields.type} />
          {fields.type.value === 'location_wrong' && (
            <PinField station={station} {...fields.proposedPosition} onLayout={revealPinField} />
          )}
          <SeenOnField {...fields.seenOn} />
          <NoteField
            {...fields.note}
            onFocus={() => setIsEditingNote(true)}
            onBlur={() => setIsEditingNote(false)}
          />
        </ScrollView>
        <View style={styles.footer}>
          <FieldError message={failure?.type === fields.type.value ? failure.message : null} />
          <AppButton
            label={isSending ? 'Sending…' : 'Send report'}
            isLoading={isSending || isAccepted}
            onPress={sendReport}
          />
        </View>
      </Screen>
      <DiscardDialog isActive={hasInput && !isSending && !isAccepted} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  form: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
