import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { CopyPlusIcon, TrashIcon } from '../../components/icons';
import { PinnedTextScale } from '../../components/Text';
import type { OpenForm } from './point-form';
import type { PointActions } from './use-point-actions';

interface FormButtonsProps {
  openForm: OpenForm;
  actions: PointActions;
  /** Omitted on a phone, where Cancel is in the header and Save fills the row. */
  onCancel?: () => void;
}

export function FormButtons({ openForm, actions, onCancel }: FormButtonsProps): ReactElement {
  return (
    <PinnedTextScale>
      <View style={styles.buttons}>
        {onCancel && (
          <Button variant="text" label="Cancel" onPress={onCancel} style={styles.cancel} />
        )}
        {openForm.intent === 'edit' && (
          <>
            <IconButton
              label="Delete point"
              icon={TrashIcon}
              color="fail"
              onPress={() => {
                actions.requestRemoval([openForm.source]);
              }}
            />
            <Button
              variant="secondary"
              label="Duplicate"
              icon={CopyPlusIcon}
              onPress={() => {
                actions.openDuplicate(openForm.source);
              }}
            />
          </>
        )}
        {openForm.intent === 'add' && (
          <Button
            variant="secondary"
            label="Save and add another"
            style={!onCancel && styles.fullWidth}
            isDisabled={actions.isRunning}
            onPress={() => {
              actions.savePoint('addAnother');
            }}
          />
        )}
        <Button
          label="Save point"
          isDisabled={actions.isRunning}
          onPress={() => {
            actions.savePoint('close');
          }}
          style={!onCancel && styles.fullWidth}
        />
      </View>
    </PinnedTextScale>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8 },
  cancel: { marginRight: 'auto', marginLeft: -9 },
  fullWidth: { flexGrow: 1 },
});
