import { useMutation, useQuery } from '@tanstack/react-query';
import axios from 'axios';
import { type ReactElement, useState } from 'react';
import type { Session } from '@noonplate/contracts';
import { type Role, ROLES } from '@noonplate/contracts/constants';
import type { DevAccount } from '../../client/devApi';
import { API_URL } from '../apiUrl';
import { PanelSection } from './PanelSection';
import { accountsQuery } from './queries';
import { SegmentedControl } from './SegmentedControl';

interface AccountsSectionProps {
  onSignIn: (session: Session) => void;
}

export function AccountsSection({
  onSignIn,
}: AccountsSectionProps): ReactElement {
  const [selectedRole, setSelectedRole] = useState<Role>('customer');
  const { data: accounts = [], error } = useQuery(accountsQuery);
  const signIn = useMutation({
    mutationFn: ({ email, password }: DevAccount) =>
      axios.post<Session>(`${API_URL}/auth/signin`, { email, password }),
    onSuccess: ({ data }) => onSignIn(data),
  });
  const passwords = [...new Set(accounts.map(account => account.password))];

  return (
    <PanelSection title="Test logins" error={error ?? signIn.error}>
      <SegmentedControl
        label="Role"
        options={ROLES.filter(role =>
          accounts.some(account => account.role === role),
        )}
        value={selectedRole}
        onChange={setSelectedRole}
      />
      <ul key={selectedRole} className="accounts">
        {accounts
          .filter(account => account.role === selectedRole)
          .map(account => (
            <li key={account.email} className="row">
              <div>
                <strong>{account.name}</strong>
                <small>{account.note ?? account.metro}</small>
                <small>{account.email}</small>
              </div>
              <button
                type="button"
                className="tinted"
                aria-label={`Sign in as ${account.name}`}
                disabled={signIn.isPending}
                onClick={() => signIn.mutate(account)}>
                Sign in
              </button>
            </li>
          ))}
      </ul>
      {passwords.length > 0 && <small>Password: {passwords.join(', ')}</small>}
      <small>Each browser tab keeps its own login.</small>
    </PanelSection>
  );
}
