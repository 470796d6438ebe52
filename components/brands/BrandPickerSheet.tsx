import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { RouteSheet } from '@/components/ui/RouteSheet';
import { contentStyles } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useKeyboardHeight } from '@/components/ui/use-keyboard';
import { SPACING } from '@/constants/tokens';
import { navigateBack } from '@/src/hooks/navigation';
import { useComposerLauncher } from '@/src/hooks/use-drafts';

import { AddCustomBrandButton } from './AddCustomBrandButton';
import { BrandList } from './BrandList';

function addCustomBrand(name?: string): void {
  router.replace({ pathname: '/add-brand', params: { name, next: 'pitch' } });
}

export function BrandPickerSheet(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const { composeForBrand } = useComposerLauncher();
  return (
    <RouteSheet isFullHeight>
      <View style={contentStyles.fixed}>
        <Row gap="xs" style={{ marginRight: -SPACING.md }}>
          <Text variant="cardTitle" role="heading" style={{ flexGrow: 1 }}>
            {t('brands.pickerTitle')}
          </Text>
          <AddCustomBrandButton onPress={() => addCustomBrand()} />
          <IconButton icon="close" label={t('common.close')} onPress={navigateBack} />
        </Row>
      </View>
      <View style={{ flex: 1, marginBottom: Math.max(insets.bottom, keyboardHeight) }}>
        <BrandList onSelect={composeForBrand} onAddCustomBrand={addCustomBrand} />
      </View>
    </RouteSheet>
  );
}
