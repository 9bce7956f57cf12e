import type { PreviewedZip, ZipListPreview } from '@noonplate/contracts';
import { LIMITS } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { Notice } from '@/components/feedback/Notice';

type ZipStatus = PreviewedZip['status'];

const STATUS_TITLES: Record<ZipStatus, string> = {
  other_metro: 'Served by another metro',
  too_far: `Over ${LIMITS.radiusMiles.max} miles from the kitchen`,
  unknown: 'Not a US ZIP code',
  served: 'Already in this metro',
  available: 'Not in this metro',
};

interface SkippedZipNoticesProps {
  preview: ZipListPreview;
  /** The status of the ZIPs that the change applies to. */
  appliedStatus: ZipStatus;
}

export function SkippedZipNotices({
  preview,
  appliedStatus,
}: SkippedZipNoticesProps): ReactElement[] {
  const groups = Object.entries(STATUS_TITLES)
    .filter(([status]) => status !== appliedStatus)
    .map(([status, title]) => ({
      title,
      values: preview.items
        .filter(item => item.status === status)
        .map(({ zip, metroName }) =>
          status === 'other_metro' && metroName ? `${zip} (${metroName})` : zip,
        ),
    }));
  return [
    ...groups,
    {
      title: 'Not understood',
      values: preview.unreadableValues.map(value => `“${value}”`),
    },
  ]
    .filter(({ values }) => values.length > 0)
    .map(({ title, values }) => (
      <Notice
        key={title}
        tone="warning"
        title={title}
        message={`Left out: ${values.join(', ')}`}
      />
    ));
}
