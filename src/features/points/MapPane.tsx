import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FormScrollView } from '../../components/FormScrollView';
import { IconButton } from '../../components/IconButton';
import { XIcon } from '../../components/icons';
import { Text } from '../../components/Text';
import { formatPointName } from '../../domain/measured-points';
import { createThemedStyles } from '../../theme/use-theme';
import type { EditorData } from './editor-data';
import type { EditorLayout } from './editor-layout';
import { EditorMap } from './EditorMap';
import { FormButtons } from './FormButtons';
import { PlacementButtons } from './PlacementButtons';
import { ReadOnlyPoint } from './ReadOnlyPoint';
import { PointFields } from './PointFields';
import type { EditorState } from './use-editor-state';
import type { PointActions } from './use-point-actions';

interface MapPaneProps {
  data: EditorData;
  editor: EditorState;
  actions: PointActions;
  layout: EditorLayout;
}

/**
 * The map and, on a tablet, the form or the details under it. They scroll together, so the soft
 * keyboard moves the map out of the way without a change of layout.
 */
export function MapPane({ data, editor, actions, layout }: MapPaneProps): ReactElement {
  const { mode, point, openForm, form, closePanel } = editor;
  const styles = useStyles();
  const gutter = { paddingHorizontal: layout.gutter };
  const detailedPoint = mode.kind === 'detail' && !layout.isCompact ? point : undefined;
  const hasPanel = openForm !== undefined || detailedPoint !== undefined;
  return (
    <View style={[layout.isSideBySide ? styles.beside : styles.above, hasPanel && styles.surface]}>
      <FormScrollView>
        <View style={[styles.map, gutter]}>
          <EditorMap
            data={data}
            editor={editor}
            actions={actions}
            height={layout.mapHeight}
            hasRulers={!layout.isCompact}
            canSelect={openForm ? openForm.intent === 'edit' : mode.kind !== 'place'}
          />
        </View>
        {openForm && (
          <View style={[styles.panel, gutter]}>
            <PointFields form={form} openForm={openForm} />
          </View>
        )}
        {detailedPoint && (
          <View style={[styles.panel, styles.details, gutter]}>
            <View style={styles.heading}>
              <Text role="heading" variant="heading" font="monoSemiBold" style={styles.title}>
                {formatPointName(detailedPoint)}
              </Text>
              <IconButton label="Close" icon={XIcon} color="textSecondary" onPress={closePanel} />
            </View>
            <ReadOnlyPoint data={data} point={detailedPoint} actions={actions} />
          </View>
        )}
        {layout.isSideBySide && !layout.isCompact && !hasPanel && mode.kind === 'browse' && (
          <Text variant="detail" color="textTertiary" style={styles.hint}>
            Choose a row or a dot to open its point. Drag a row’s handle to change the measuring
            order.
          </Text>
        )}
      </FormScrollView>
      {openForm && (
        <View style={[styles.footer, gutter]}>
          <FormButtons openForm={openForm} actions={actions} onCancel={closePanel} />
        </View>
      )}
      {mode.kind === 'place' && (
        <View style={[styles.footer, gutter]}>
          <PlacementButtons data={data} editor={editor} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  beside: {
    flex: 1,
    borderLeftWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  above: {
    flexShrink: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  surface: { backgroundColor: colors.surface },
  map: { paddingVertical: 6, backgroundColor: colors.background },
  panel: { gap: 10, paddingVertical: 10, borderTopWidth: 1, borderColor: colors.divider },
  details: { paddingTop: 8, paddingBottom: 16 },
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  title: { flex: 1 },
  hint: { alignSelf: 'center', maxWidth: 360, padding: 24, textAlign: 'center' },
  footer: { paddingVertical: 8, borderTopWidth: 1, borderColor: colors.divider },
}));
