import {
  DELIVERY_PROBLEMS,
  type DeliveryProblem,
} from '@noonplate/contracts/constants';
import { type ReactElement, useState } from 'react';
import { AppButton } from '@/components/forms/AppButton';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { DELIVERY_PROBLEM_LABELS } from '@/constants/courierLabels';
import { ReasonList } from './ReasonList';

interface ReportProblemSheetProps {
  orderCode: string;
  onConfirm: (problem: DeliveryProblem) => Promise<void>;
  onClose: () => void;
}

export function ReportProblemSheet({
  orderCode,
  onConfirm,
  onClose,
}: ReportProblemSheetProps): ReactElement {
  const [selectedProblem, setSelectedProblem] = useState<DeliveryProblem>();

  return (
    <ModalSheet
      isVisible
      title="Tell dispatch"
      subtitle={`Order ${orderCode} stays open, so you can still deliver it.`}
      onClose={onClose}
      footer={
        <AppButton
          label="Send"
          isDisabled={!selectedProblem}
          onPress={() => selectedProblem && onConfirm(selectedProblem)}
        />
      }>
      <ReasonList
        reasons={DELIVERY_PROBLEMS}
        labels={DELIVERY_PROBLEM_LABELS}
        selectedReason={selectedProblem}
        onSelect={setSelectedProblem}
      />
    </ModalSheet>
  );
}
