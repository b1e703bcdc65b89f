import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { ShieldXIcon } from '../../components/icons';
import { PinnedTextScale } from '../../components/Text';

export function IntegrityBanner(): ReactElement {
  return (
    <PinnedTextScale>
      <Banner
        icon={ShieldXIcon}
        title="Record integrity failed"
        message="The stored record has been changed or damaged, so export is turned off. An earlier backup may hold an intact copy."
      />
    </PinnedTextScale>
  );
}
