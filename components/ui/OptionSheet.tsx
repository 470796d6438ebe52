import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SCREEN_PADDING, SPACING, type TintName } from '@/constants/tokens';
import { createStyles } from '@/src/theme/use-theme';

import { RowCard } from './Card';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { ListRow } from './ListRow';
import { Text } from './Text';
import { IconTile } from './Tile';
import { useDismissKeyboardOnMount } from './use-keyboard';

export interface Option {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tint?: TintName;
  isSelected?: boolean;
  onSelect: () => unknown;
}

interface OptionSheetProps {
  title: string;
  /** Each group is drawn as its own card. */
  optionGroups: Option[][];
  onClose: () => void;
}

/** A menu at the bottom of the screen. It is open for as long as it is mounted. */
export function OptionSheet({ title, optionGroups, onClose }: OptionSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // On iOS, Paper resolves a percentage against the content's own height.
  const maxHeight = useWindowDimensions().height * 0.9;
  useDismissKeyboardOnMount();
  const insets = useSafeAreaInsets();

  function renderOption({ icon, tint = 'blue', ...option }: Option, index: number): ReactNode {
    return (
      <ListRow
        key={index}
        title={option.title}
        subtitle={option.subtitle}
        titleColor={tint === 'red' ? 'danger' : 'text'}
        leading={icon && <IconTile icon={icon} tint={tint} size={30} />}
        trailing={option.isSelected && <Icon name="checkmark" color="primary" size={20} />}
        onPress={() => {
          onClose();
          option.onSelect();
        }}
      />
    );
  }

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={styles.overlay}
        contentContainerStyle={[styles.sheet, { maxHeight, paddingBottom: insets.bottom }]}
      >
        <Row isSpread style={styles.header}>
          <Text variant="cardTitle" role="heading" numberOfLines={2}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        <ScrollView contentContainerStyle={styles.content}>
          {optionGroups.map(
            (options, index) =>
              options.length > 0 && <RowCard key={index}>{options.map(renderOption)}</RowCard>,
          )}
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.hairline,
    backgroundColor: colors.background,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  header: { paddingLeft: SCREEN_PADDING, paddingRight: SPACING.sm, paddingVertical: SPACING.md },
  content: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.xl, gap: SPACING.md },
}));
