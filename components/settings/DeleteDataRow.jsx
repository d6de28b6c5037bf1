import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { usePendingAction } from '../../hooks/usePendingAction';
import { deleteAllData } from '../../store/dataDeletionThunks';
import { toastShown } from '../../store/toastSlice';
import AppDialog from '../AppDialog';
import ListRow from '../ListRow';

const FAILURE_TITLE = 'Couldn’t delete your data';

const DIALOGS = {
  confirm: {
    title: 'Delete your data?',
    message:
      'This deletes your reports and confirmations from DumpScout’s server, and your settings and saved stations from this phone. It can’t be undone.',
  },
  offline: {
    title: FAILURE_TITLE,
    message:
      'We couldn’t reach the server, so your data is still on this phone. Try again when you’re connected.',
  },
  busy: {
    title: FAILURE_TITLE,
    message: 'The server is busy, so your data is still on this phone. Try again shortly.',
  },
  storage_unreadable: {
    title: FAILURE_TITLE,
    message:
      'DumpScout couldn’t read its data on this phone, so nothing was deleted. Restart the app and try again.',
  },
  storage_failed: {
    title: FAILURE_TITLE,
    message:
      'It’s gone from the server, but this phone’s copy couldn’t be erased. Free up some storage and try again.',
  },
};

export default function DeleteDataRow() {
  const dispatch = useDispatch();
  const [isVisible, setIsVisible] = useState(false);
  const [step, setStep] = useState('confirm');

  const [deleteData, isDeleting] = usePendingAction(async () => {
    const outcome = await dispatch(deleteAllData());
    if (outcome === 'deleted') {
      setIsVisible(false);
      dispatch(toastShown('Your data has been deleted.'));
    } else {
      setStep(outcome);
    }
  });

  function openDialog() {
    setStep('confirm');
    setIsVisible(true);
  }

  function closeDialog() {
    if (!isDeleting) setIsVisible(false);
  }

  const deleteLabel = step === 'confirm' ? 'Delete everything' : 'Try again';
  return (
    <>
      <ListRow icon="trash-outline" label="Delete my data" isDestructive onPress={openDialog} />
      <AppDialog
        isVisible={isVisible}
        {...DIALOGS[step]}
        actions={[
          {
            label: deleteLabel,
            variant: 'destructive',
            isLoading: isDeleting,
            onPress: deleteData,
          },
          { label: 'Cancel', variant: 'text', onPress: closeDialog },
        ]}
        onDismiss={closeDialog}
      />
    </>
  );
}
