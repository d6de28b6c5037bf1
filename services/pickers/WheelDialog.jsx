import { useState } from 'react';

import AppDialog from '../../components/AppDialog';

/** An iOS wheel reports every value that it stops on, so the value is a draft until "Done". */
export default function WheelDialog({ isVisible, title, value, renderWheel, onSelect, onDismiss }) {
  const [draft, setDraft] = useState(null);
  const shownValue = draft ?? value;

  function confirmDraft() {
    setDraft(null);
    onSelect(shownValue);
  }

  function discardDraft() {
    setDraft(null);
    onDismiss();
  }

  const actions = [
    { label: 'Done', onPress: confirmDraft },
    { label: 'Cancel', variant: 'text', onPress: discardDraft },
  ];

  return (
    <AppDialog isVisible={isVisible} title={title} actions={actions} onDismiss={discardDraft}>
      {renderWheel(shownValue, setDraft)}
    </AppDialog>
  );
}
