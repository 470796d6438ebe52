import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SCREEN_PADDING, SPACING } from '@/constants/tokens';
import { type BrandFilter, CATEGORIES } from '@/src/lib/domain';
import { createStyles } from '@/src/theme/use-theme';

interface BrandFilterChipsProps {
  filter: BrandFilter;
  onChange: (changes: Partial<BrandFilter>) => void;
}

export function BrandFilterChips({ filter, onChange }: BrandFilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      <Chip
        role="checkbox"
        icon="sparkles"
        label={t('brands.new')}
        isSelected={filter.isNewOnly}
        onPress={() => onChange({ isNewOnly: !filter.isNewOnly })}
      />
      <View style={styles.separator} />
      {[null, ...CATEGORIES].map((category) => (
        <Chip
          key={category}
          role="radio"
          label={category ? t(`common.categories.${category}`) : t('brands.all')}
          isSelected={filter.category === category}
          onPress={() => onChange({ category: filter.category === category ? null : category })}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrollView: { flexGrow: 0, marginHorizontal: -SCREEN_PADDING },
  chips: { paddingHorizontal: SCREEN_PADDING, gap: SPACING.sm, alignItems: 'center' },
  separator: { width: 1, height: 20, backgroundColor: colors.hairline },
}));
