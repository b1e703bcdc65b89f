import type { ReactElement } from 'react';
import { DialogSection } from '../../components/Dialog';
import { PropertyRow } from '../../components/PropertyRow';
import type { ResultCounts } from '../../domain/measured-points';
import { describeCounts } from '../../domain/status-labels';
import type { SessionHeader } from '../../domain/types';

interface AdoptionSummaryProps {
  session: SessionHeader;
  baseline: SessionHeader | undefined;
  counts: ResultCounts;
}

export function AdoptionSummary({ session, baseline, counts }: AdoptionSummaryProps): ReactElement {
  return (
    <DialogSection>
      <PropertyRow label="New baseline" value={session.title} />
      {baseline && <PropertyRow label="Replaces" value={baseline.title} />}
      <PropertyRow label="Serial number" value={session.serialNumber || 'Not recorded'} />
      <PropertyRow
        label="Includes"
        value={describeCounts(counts)}
        color={counts.fail > 0 ? 'fail' : 'text'}
      />
    </DialogSection>
  );
}
