import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedCallback } from 'use-debounce';

import { RADII } from '@/constants/tokens';
import { MAX_LENGTHS } from '@/src/lib/domain';
import { removeUnstorableCharacters } from '@/src/lib/text';
import { createStyles } from '@/src/theme/use-theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { Row } from './Layout';

const SEARCH_DELAY_MS = 200;

interface SearchFieldProps {
  label: string;
  onSearch: (searchText: string) => void;
}

/** Owns its text, so that a keystroke renders nothing else. Change its `key` to empty it. */
export function SearchField({ label, onSearch }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useState('');
  const scheduleSearch = useDebouncedCallback(onSearch, SEARCH_DELAY_MS);

  function changeText(newText: string): void {
    setText(newText);
    scheduleSearch(removeUnstorableCharacters(newText).trim());
  }

  return (
    <Row style={styles.box}>
      <Icon name="search" color="textMuted" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={text}
        onChangeText={changeText}
        maxCodePoints={MAX_LENGTHS.searchText}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          color="textMuted"
          label={t('common.clearSearch')}
          onPress={() => changeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    paddingLeft: 14,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
