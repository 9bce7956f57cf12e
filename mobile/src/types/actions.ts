export interface LabeledAction {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}
