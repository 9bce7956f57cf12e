import type { ReactElement } from 'react';

interface SegmentedControlProps<T> {
  label: string;
  options: readonly T[];
  value: T;
  onChange: (value: T) => void;
}

export function SegmentedControl<T extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<T>): ReactElement {
  return (
    <div role="group" aria-label={label} className="segments">
      {options.map(option => (
        <button
          key={option}
          type="button"
          aria-pressed={option === value}
          onClick={() => onChange(option)}>
          {option}
        </button>
      ))}
    </div>
  );
}
