import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isProFormat } from '../../commands/export-session';
import { Icon } from '../../components/Icon';
import {
  BracesIcon,
  CheckIcon,
  DownloadIcon,
  FileTextIcon,
  ShareIcon,
  TableIcon,
} from '../../components/icons';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { Segment } from '../../components/SegmentTab';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { isSealed } from '../../domain/checksum';
import { formatCount } from '../../domain/text';
import { createExportFileName } from '../../formats/export/file-name';
import type { ExportFormat } from '../../formats/export/file-name';
import type { CheckedSession } from '../../storage/session-content';
import { useHasPro } from '../pro/use-pro';
import { useCommandContext } from '../shell/app-context';
import { ExportFormatRow } from './ExportFormatRow';
import { ExportErrorBanner } from './ExportErrorBanner';
import { useExport } from './use-export';
import type { ExportDestination } from './use-export';

interface ExportSheetProps {
  content: CheckedSession;
  onClose: () => void;
}

interface FormatOption {
  format: ExportFormat;
  icon: LucideIcon;
  title: string;
  description: string;
  /** Replaces `description` for a sealed session. */
  sealedDescription?: string;
}

const FORMAT_OPTIONS: FormatOption[] = [
  {
    format: 'json',
    icon: BracesIcon,
    title: 'JSON',
    description: 'The full record, not yet sealed',
    sealedDescription: 'The full record with its checksum',
  },
  {
    format: 'pdf',
    icon: FileTextIcon,
    title: 'PDF report',
    description: 'Map and readings, ready to print',
    sealedDescription: 'Map, readings and seal, ready to print',
  },
  {
    format: 'csv',
    icon: TableIcon,
    title: 'CSV table',
    description: 'One row per point, for spreadsheets',
  },
];

// Android's share sheet has no dependable target that saves a file.
const DESTINATIONS: Segment<ExportDestination>[] = [
  { value: 'share', label: 'Share' },
  { value: 'save', label: 'Save to device' },
];

/** Render it after `Screen` while it is open. */
export function ExportSheet({ content, onClose }: ExportSheetProps): ReactElement {
  const { session, readings } = content;
  const { services } = useCommandContext();
  const hasPro = useHasPro();
  const [destination, setDestination] = useState<ExportDestination>('share');
  const { status, startExport } = useExport(session.id);
  const [lastFormat, setLastFormat] = useState<ExportFormat>('json');
  const isDisabled = ['writing', 'integrityFailed', 'notFound'].includes(status.kind);
  const readingCount = readings.filter(({ result }) => result !== 'missing').length;
  return (
    <Sheet
      title="Export"
      subtitle={`${session.title} · ${formatCount(readingCount, 'reading')}`}
      onClose={onClose}
    >
      <View>
        <ExportErrorBanner status={status} />
        <SegmentedControl segments={DESTINATIONS} value={destination} onChange={setDestination} />
        {FORMAT_OPTIONS.map(({ format, icon, title, description, sealedDescription }) => (
          <ExportFormatRow
            key={format}
            icon={icon}
            title={title}
            description={isSealed(session) ? (sealedDescription ?? description) : description}
            actionIcon={destination === 'share' ? ShareIcon : DownloadIcon}
            isLocked={isProFormat(format) && !hasPro}
            isBusy={status.kind === 'writing' && status.format === format}
            isDisabled={isDisabled}
            onPress={() => {
              setLastFormat(format);
              startExport(format, destination);
            }}
          />
        ))}
      </View>
      <View accessible aria-live="polite" style={styles.fileName}>
        {status.kind === 'saved' ? (
          <View style={styles.savedLabel}>
            <Icon icon={CheckIcon} color="pass" size={14} />
            <Text variant="caption" font="semiBold" color="pass">
              File saved
            </Text>
          </View>
        ) : (
          <Text variant="caption" color="textTertiary">
            File name
          </Text>
        )}
        <Text variant="signalSmall" color="textSecondary">
          {createExportFileName(session, lastFormat, services.getCurrentTime())}
        </Text>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fileName: { gap: 2 },
  savedLabel: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
