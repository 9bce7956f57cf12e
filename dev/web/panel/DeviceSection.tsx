import { type ReactElement, useState } from 'react';
import {
  type DeviceSettings,
  readDeviceSettings,
  writeDeviceSettings,
} from '../deviceSettings';
import { PanelSection } from './PanelSection';
import { SegmentedControl } from './SegmentedControl';

const PERMISSION_NAMES = ['location', 'camera', 'notifications'] as const;
const PERMISSION_STATUSES = ['granted', 'denied', 'blocked'] as const;

export function DeviceSection(): ReactElement {
  const [settings, setSettings] = useState(readDeviceSettings);

  function updateSettings(changes: Partial<DeviceSettings>): void {
    const nextSettings = { ...settings, ...changes };
    writeDeviceSettings(nextSettings);
    setSettings(nextSettings);
  }

  return (
    <PanelSection id="device-settings" title="Phone settings">
      {PERMISSION_NAMES.map(name => (
        <div key={name} className="row">
          <span className="label">{name}</span>
          <SegmentedControl
            label={`${name} permission`}
            options={PERMISSION_STATUSES}
            value={settings[name]}
            onChange={status => updateSettings({ [name]: status })}
          />
        </div>
      ))}
      <label className="row">
        Airplane mode
        <input
          type="checkbox"
          role="switch"
          checked={settings.isAirplaneMode}
          onChange={event =>
            updateSettings({ isAirplaneMode: event.target.checked })
          }
        />
      </label>
    </PanelSection>
  );
}
