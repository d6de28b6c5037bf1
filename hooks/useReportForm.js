import { useForm, useController } from 'react-hook-form';
import { useSelector } from 'react-redux';

import { toLocalDate } from '../helpers/dates';
import { getDistanceMeters } from '../helpers/distance';
import { MAX_NOTE_LENGTH, MAX_PIN_DISTANCE_METERS } from '../helpers/submissions';
import { cleanText, countCharacters, formatCount } from '../helpers/text';
import { selectToday } from '../store/selectors';

function validateNote(note) {
  const excessCount = countCharacters(note) - MAX_NOTE_LENGTH;
  return excessCount <= 0 || `Your note is ${formatCount(excessCount, 'character')} too long.`;
}

function validateSeenOn(seenOn) {
  return seenOn <= toLocalDate(Date.now()) || 'The date can’t be in the future.';
}

function validatePin(station, { type, proposedPosition }) {
  if (type !== 'location_wrong' || !proposedPosition) return true;
  const isNear = getDistanceMeters(station, proposedPosition) <= MAX_PIN_DISTANCE_METERS;
  return isNear || 'That’s more than 2 km from the station. Move the pin inside the circle.';
}

function useField(control, name, rules) {
  const { field, fieldState } = useController({ control, name, rules });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}

/** Returns `{value, onChange, error}` for each field, and `submitForm`, which validates them. */
export function useReportForm(station) {
  const today = useSelector(selectToday);
  const { control, handleSubmit } = useForm({
    mode: 'onChange',
    defaultValues: { type: null, proposedPosition: null, seenOn: today, note: '' },
  });

  const fields = {
    type: useField(control, 'type', { required: 'Choose what’s wrong.' }),
    proposedPosition: useField(control, 'proposedPosition', {
      validate: (position, values) => validatePin(station, values),
    }),
    seenOn: useField(control, 'seenOn', { validate: validateSeenOn }),
    note: useField(control, 'note', { validate: validateNote }),
  };

  const cleanValues = (values) => ({
    ...values,
    note: cleanText(values.note),
    proposedPosition: values.type === 'location_wrong' ? values.proposedPosition : null,
  });
  const submitForm = (onValid, onInvalid) =>
    handleSubmit((values) => onValid(cleanValues(values)), onInvalid)();

  return { fields, submitForm };
}
