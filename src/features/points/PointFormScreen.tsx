import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FormScrollView } from '../../components/FormScrollView';
import { Screen } from '../../components/Screen';
import { createThemedStyles } from '../../theme/use-theme';
import type { EditorData } from './editor-data';
import { EditorMap } from './EditorMap';
import { FormButtons } from './FormButtons';
import type { OpenForm } from './point-form';
import { describeCapacity } from './point-messages';
import { PointFields } from './PointFields';
import type { EditorState } from './use-editor-state';
import type { PointActions } from './use-point-actions';

interface PointFormScreenProps {
  data: EditorData;
  editor: EditorState;
  actions: PointActions;
  openForm: OpenForm;
  mapHeight: number;
}

/** The phone's form. It covers the editor instead of being a route, so the two share one state. */
export function PointFormScreen(props: PointFormScreenProps): ReactElement {
  const { data, editor, actions, openForm, mapHeight } = props;
  const styles = useStyles();
  const map = (
    <View style={styles.map}>
      <EditorMap
        data={data}
        editor={editor}
        actions={actions}
        height={mapHeight}
        hasRulers
        canSelect={false}
      />
    </View>
  );
  return (
    <View style={styles.overlay}>
      <Screen
        title={getTitle(openForm)}
        subtitle={`${data.board.name} · ${describeCapacity(data.activePoints.length)}`}
        dismissLabel="Cancel"
        onBack={editor.closePanel}
        footer={<FormButtons openForm={openForm} actions={actions} />}
      >
        {/* The key scrolls back to the first field for each further point. */}
        <FormScrollView key={openForm.initial.refDes}>
          <View style={styles.fields}>
            <PointFields form={editor.form} openForm={openForm} map={map} />
          </View>
        </FormScrollView>
      </Screen>
    </View>
  );
}

function getTitle(openForm: OpenForm): string {
  if (openForm.intent === 'add') return 'New point';
  return `${openForm.intent === 'edit' ? 'Edit' : 'Duplicate'} ${openForm.source.refDes}`;
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  fields: { gap: 12, padding: 16 },
  map: {
    marginHorizontal: -16,
    marginTop: 4,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
