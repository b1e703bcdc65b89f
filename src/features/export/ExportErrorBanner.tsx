import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { IntegrityBanner } from '../shell/IntegrityBanner';
import type { ExportStatus } from './use-export';

export function ExportErrorBanner({ status }: { status: ExportStatus }): ReactElement | null {
  const banner = renderBanner(status);
  return banner && <View style={styles.container}>{banner}</View>;
}

function renderBanner(status: ExportStatus): ReactElement | null {
  switch (status.kind) {
    case 'idle':
    case 'writing':
    case 'saved':
      return null;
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

// The negative margin cancels the sheet's gutter, so that the banner spans its width.
const styles = StyleSheet.create({ container: { marginHorizontal: -16, marginBottom: 12 } });
