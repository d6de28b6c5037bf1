import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import AppDialog from '../AppDialog';

/** While `isActive`, asks before the screen closes by its button, a swipe or the back button. */
export default function DiscardDialog({ isActive }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isActive, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  const keepEditing = () => setBlockedAction(null);

  function discardReport() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <AppDialog
      isVisible={blockedAction !== null}
      title="Discard this report?"
      message="It hasn’t been sent, and what you entered will be lost."
      actions={[
        { label: 'Discard', variant: 'destructive', onPress: discardReport },
        { label: 'Keep editing', variant: 'text', onPress: keepEditing },
      ]}
      onDismiss={keepEditing}
    />
  );
}
