import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { ShareIcon } from '../../components/icons';
import type { CheckedSession } from '../../storage/session-content';
import { ExportSheet } from './ExportSheet';

interface ExportSheetControls {
  /** For a `Button`, an `IconButton` or a `HeaderAction`. */
  buttonProps: { label: string; icon: LucideIcon; isDisabled: boolean; onPress: () => void };
  /** Render it after `Screen`. Null while the sheet is closed. */
  sheet: ReactElement | null;
}

export function useExportSheet(content: CheckedSession): ExportSheetControls {
  const [isOpen, setIsOpen] = useState(false);
  return {
    buttonProps: {
      label: 'Export',
      icon: ShareIcon,
      isDisabled: content.integrity === 'failed',
      onPress: () => {
        setIsOpen(true);
      },
    },
    sheet: isOpen ? (
      <ExportSheet
        content={content}
        onClose={() => {
          setIsOpen(false);
        }}
      />
    ) : null,
  };
}
