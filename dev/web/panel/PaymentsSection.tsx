import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { GatewaySettings } from '../../client/devApi';
import { TEST_CARD_NUMBERS } from '../../client/testCards';
import { PanelSection } from './PanelSection';
import { devApi, gatewayQuery } from './queries';

type FailureMode = GatewaySettings['failureMode'];

const FAILURE_MODE_LABELS: Record<FailureMode, string> = {
  none: 'None',
  timeout_before_charge: 'Timeout before charge',
  timeout_after_charge: 'Timeout after charge',
};

export function PaymentsSection(): ReactElement {
  const { data: settings, error, refetch } = useQuery(gatewayQuery);
  const updateSettings = useMutation({
    mutationFn: devApi.updateGatewaySettings,
    onSuccess: () => refetch(),
  });

  return (
    <PanelSection title="Test cards" error={error ?? updateSettings.error}>
      {Object.entries(TEST_CARD_NUMBERS).map(([result, cardNumber]) => (
        <div key={result} className="row">
          <span className="label">{result}</span>
          <code>{cardNumber.replace(/\d{4}(?=\d)/g, '$& ')}</code>
        </div>
      ))}
      <label className="row">
        Gateway failure
        <select
          value={settings?.failureMode ?? 'none'}
          onChange={event =>
            updateSettings.mutate({
              failureMode: event.target.value as FailureMode,
            })
          }>
          {Object.entries(FAILURE_MODE_LABELS).map(([mode, label]) => (
            <option key={mode} value={mode}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <small>Use any future expiry date and any 3-digit code.</small>
    </PanelSection>
  );
}
