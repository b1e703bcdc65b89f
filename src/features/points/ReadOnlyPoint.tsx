import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import {
  ArchiveIcon,
  ArchiveRestoreIcon,
  CopyPlusIcon,
  LockIcon,
  TrashIcon,
} from '../../components/icons';
import { PropertyRow } from '../../components/PropertyRow';
import { formatSide } from '../../domain/board-format';
import { findDesignatorError } from '../../domain/point-definition';
import { formatBounds, formatLimits } from '../../domain/reading-format';
import type { Outline, TestPoint } from '../../domain/types';
import { createThemedStyles } from '../../theme/use-theme';
import type { EditorData } from './editor-data';
import { FieldCell, FieldRow } from './FieldRow';
import { Note } from './Note';
import { formatCoordinate } from './point-form';
import type { PointActions } from './use-point-actions';

interface ReadOnlyPointProps {
  data: EditorData;
  point: TestPoint;
  actions: PointActions;
}

/** A point that cannot be edited, because it is locked or archived, and what can be done instead. */
export function ReadOnlyPoint(props: ReadOnlyPointProps): ReactElement {
  const { data, point } = props;
  const styles = useStyles();
  return (
    <>
      <View style={styles.properties}>
        <PropertyRow label="Expected" value={formatLimits(point)} font="monoMedium" />
        {point.tolValue !== null && (
          <PropertyRow label="Passes" value={formatBounds(point)} font="monoMedium" />
        )}
        <PropertyRow label="Position" value={formatPosition(point, data.board)} />
        {point.instruction !== '' && <PropertyRow label="Instruction" value={point.instruction} />}
      </View>
      {point.archived ? <ArchivedPointActions {...props} /> : <LockedPointActions {...props} />}
    </>
  );
}

function LockedPointActions({ point, actions }: ReadOnlyPointProps): ReactElement {
  return (
    <>
      <Note
        icon={LockIcon}
        text="This point is part of an adopted record, so it can’t be edited. Duplicate it to use different limits."
      />
      <FieldRow>
        <FieldCell width={120}>
          <Button
            variant="secondary"
            label="Archive"
            onPress={() => {
              actions.requestRemoval([point]);
            }}
          />
        </FieldCell>
        <FieldCell width={180}>
          <Button
            label="Duplicate point"
            icon={CopyPlusIcon}
            onPress={() => {
              actions.openDuplicate(point);
            }}
          />
        </FieldCell>
      </FieldRow>
    </>
  );
}

function ArchivedPointActions({ data, point, actions }: ReadOnlyPointProps): ReactElement {
  const isDesignatorTaken = findDesignatorError(point.refDes, data.activePoints) !== null;
  return (
    <>
      <Note
        icon={ArchiveIcon}
        text={
          isDesignatorTaken
            ? `An active point is named ${point.refDes}. Rename or remove it to unarchive this one.`
            : 'New sessions leave archived points out.'
        }
      />
      <FieldRow>
        {!data.lockedIds.has(point.id) && (
          <FieldCell width={150}>
            <Button
              variant="secondary"
              label="Delete point"
              icon={TrashIcon}
              onPress={() => {
                actions.requestRemoval([point]);
              }}
            />
          </FieldCell>
        )}
        <FieldCell width={150}>
          <Button
            label="Unarchive"
            icon={ArchiveRestoreIcon}
            isDisabled={isDesignatorTaken}
            onPress={() => {
              actions.restoreArchived(point);
            }}
          />
        </FieldCell>
      </FieldRow>
    </>
  );
}

function formatPosition({ side, x, y }: TestPoint, outline: Outline): string {
  const sideText = formatSide(side);
  if (x === null) return `${sideText}, not placed`;
  const xText = formatCoordinate(x, outline.outlineWidth);
  return `${sideText}, ${xText}, ${formatCoordinate(y, outline.outlineHeight)} mm`;
}

const useStyles = createThemedStyles((colors) => ({
  properties: {
    paddingVertical: 6,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
}));
