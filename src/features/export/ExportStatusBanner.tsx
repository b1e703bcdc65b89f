import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { IntegrityBanner } from '../shell/IntegrityBanner';
import type { ExportStatus } from './use-export';

export function ExportStatusBanner({ status }: { status: ExportStatus }): ReactElement | null {
  switch (status.kind) {
    case 'idle':
    case 'writing':
      return null;
    case 'saved':
      return <Banner tone="success" title={`${status.format.toUpperCase()} file saved`} />;
    case 'integrityFailed':
      return <IntegrityBanner />;
    case 'notFound':
      return <Banner title="Nothing to export" message="This session has been deleted." />;
    case 'writeFailed':
      return (
        <Banner
          title={`Couldn’t create the ${status.format.toUpperCase()} file`}
          message="The session is unchanged. Check that the device has free storage, then try again."
        />
      );
    case 'deliveryFailed':
      return (
        <Banner
          title={`Couldn’t export the ${status.format.toUpperCase()} file`}
          message="The session is unchanged. Try again, or choose another destination."
        />
      );
  }
}
