import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { BoardMap } from '../../components/board-map/BoardMap';
import { createResultDots } from '../../components/board-map/map-dots';
import { SideSelector } from '../../components/board-map/SideSelector';
import { IconButton } from '../../components/IconButton';
import { Maximize2Icon } from '../../components/icons';
import { Text } from '../../components/Text';
import { getStatus } from '../../domain/measured-points';
import type { Session, Side } from '../../domain/types';
import { createThemedStyles } from '../../theme/use-theme';
import type { CaptureEditor } from './capture-editor';

interface LiveMapProps {
  editor: CaptureEditor;
  session: Session;
  onSelect: (pointId: string) => void;
  onExpand: () => void;
}

/** Renders when the selection or its status changes, not on every key. */
export function LiveMap({ editor, session, onSelect, onExpand }: LiveMapProps): ReactElement {
  const styles = useStyles();
  const points = useStore(editor.store, (state) => state.points);
  const selected = useStore(editor.store, ({ edit }) => edit?.measured.point);
  const status = useStore(editor.store, ({ edit }) => edit && getStatus(edit.measured));
  const storedDots = useMemo(() => createResultDots([...points.values()]), [points]);
  const dots = storedDots.map((dot) =>
    status && dot.point.id === selected?.id ? { ...dot, status } : dot,
  );

  // A side that the user chose lasts until the selection moves.
  const [choice, setChoice] = useState<{ side: Side; pointId?: string } | null>(null);
  if (choice && choice.pointId !== selected?.id) setChoice(null);
  const side = choice?.side ?? selected?.side ?? 'top';

  return (
    <View style={styles.pane}>
      <View style={styles.controls}>
        <SideSelector
          points={session.pointSnapshot}
          side={side}
          onChange={(chosenSide) => {
            setChoice({ side: chosenSide, pointId: selected?.id });
          }}
        />
        <Text variant="detail" color="textTertiary" numberOfLines={2} style={styles.notice}>
          {selected?.x === null && `${selected.refDes} is not placed on the map`}
        </Text>
        <IconButton label="Map" icon={Maximize2Icon} onPress={onExpand} />
      </View>
      <BoardMap
        outline={session.boardSnapshot}
        dots={dots}
        side={side}
        selectedId={selected?.id}
        onSelect={onSelect}
        hasRulers
        caption={session.boardSnapshot.name}
        style={styles.map}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pane: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingTop: 8,
    paddingLeft: 16,
    paddingRight: 8,
  },
  notice: { flex: 1 },
  map: { flex: 1, marginHorizontal: 12, marginBottom: 8 },
}));
