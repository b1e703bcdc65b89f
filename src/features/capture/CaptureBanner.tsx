import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { RefreshCwIcon } from '../../components/icons';
import type { CaptureEditor } from './capture-editor';

interface CaptureBannerProps {
  editor: CaptureEditor;
  isUpdateOffered: boolean;
  onUpdatePoints: () => void;
}

/** Shows one banner at most, because the list is short of room. */
export function CaptureBanner(props: CaptureBannerProps): ReactElement | null {
  const { editor, isUpdateOffered, onUpdatePoints } = props;
  const hasSaveFailed = useStore(editor.store, ({ saveStatus }) => saveStatus === 'failed');
  if (hasSaveFailed) {
    return (
      <Banner
        title="Not saved"
        message="Your latest readings are only on this screen. Check the free storage."
        action={{ label: 'Retry', onPress: () => void editor.autosave.flush() }}
      />
    );
  }
  if (!isUpdateOffered) return null;
  return (
    <Banner
      tone="info"
      icon={RefreshCwIcon}
      title="The board changed"
      action={{ label: 'Update points', onPress: onUpdatePoints }}
    />
  );
}
