import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps {
  hasUnsavedInput: boolean;
  title: string;
  message: string;
}

/** Requires a confirmation to leave the screen while `hasUnsavedInput` is true. */
export function DiscardSheet({
  hasUnsavedInput,
  title,
  message,
}: DiscardSheetProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedInput, ({ data }) =>
    setBlockedAction(data.action),
  );

  return (
    <ConfirmSheet
      isVisible={blockedAction !== undefined}
      title={title}
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => {
        setBlockedAction(undefined);
        if (blockedAction) {
          navigation.dispatch(blockedAction);
        }
      }}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
