import type { StaffRoleRequest } from '@noonplate/contracts';
import { STAFF_ROLES } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { AppText } from '@/components/base/AppText';
import { Notice } from '@/components/feedback/Notice';
import { ChoiceChip } from '@/components/forms/ChoiceChip';
import { ROLE_LABELS } from '@/constants/labels';
import { useMetros } from '@/hooks/useMetros';
import { formatMetroLabel } from '@/utils/metroLabel';
import { ChipGroup } from './ChipGroup';

/** The `role` and `metroId` fields of the enclosing form. */
export function StaffRoleFields(): ReactElement {
  const { data: metros = [] } = useMetros();
  const role = useController<StaffRoleRequest>({ name: 'role' }).field;
  const metroId = useController<StaffRoleRequest>({ name: 'metroId' });
  return (
    <>
      <ChipGroup label="Role">
        {STAFF_ROLES.map(option => (
          <ChoiceChip
            key={option}
            role="radio"
            label={ROLE_LABELS[option]}
            isSelected={option === role.value}
            onPress={() => role.onChange(option)}
          />
        ))}
      </ChipGroup>
      {role.value === 'admin' ? (
        <Notice message="Admins see every metro and customer, give credits, and manage staff." />
      ) : (
        <ChipGroup
          label="Metro"
          errorMessage={metroId.fieldState.error?.message}>
          {metros.length === 0 && (
            <AppText color="textSecondary">
              Open a metro under Manage first.
            </AppText>
          )}
          {metros.map(metro => (
            <ChoiceChip
              key={metro.id}
              role="radio"
              label={formatMetroLabel(metro)}
              isSelected={metro.id === metroId.field.value}
              onPress={() => metroId.field.onChange(metro.id)}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}
