import { useState } from 'react';

import { DiscardSheet } from './DiscardSheet';
import { ModalSheet, type SheetProps } from './ModalSheet';

/**
 * A modal bottom sheet that is open while it is mounted. Its content is drawn outside the
 * screen's tree, so it does not receive the screen's contexts. Android's back gesture asks
 * before it discards unsaved input.
 */
export function Sheet(props: SheetProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const askToDiscard = () => setIsConfirming(true);

  return (
    <>
      <ModalSheet {...props} onAndroidBack={props.hasUnsavedInput ? askToDiscard : undefined} />
      {isConfirming && (
        <DiscardSheet onConfirm={props.onClose} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
