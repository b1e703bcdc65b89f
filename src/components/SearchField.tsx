import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { FONTS } from '../theme/typography';
import { MIN_TARGET_SIZE } from '../theme/use-layout';
import { createThemedStyles, useColors } from '../theme/use-theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { SearchIcon, XIcon } from './icons';
import { MAX_PINNED_FONT_SCALE } from './Text';

interface SearchFieldProps {
  value: string;
  onChange: (text: string) => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
}

const LABEL = 'Search designator or signal';

/** Fills the remaining width of a row. */
export function SearchField({
  value,
  onChange,
  onSubmit,
  autoFocus,
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.box}>
      <Icon icon={SearchIcon} color="textTertiary" size={16} />
      <TextInput
        role="searchbox"
        aria-label={LABEL}
        placeholder={LABEL}
        placeholderTextColor={colors.textTertiary}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        disableFullscreenUI
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          label="Clear search"
          icon={XIcon}
          color="textTertiary"
          onPress={() => {
            onChange('');
          }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    borderRadius: 8,
    backgroundColor: colors.surfaceVariant,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: 13,
    color: colors.text,
  },
}));
