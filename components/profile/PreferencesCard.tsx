import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native-paper';

import { RowCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { ListRow, RowContent } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { IconTile } from '@/components/ui/Tile';
import { CARD_PADDING } from '@/constants/tokens';
import type { ThemePreference } from '@/src/api/types';
import { useSetThemePreference, useThemePreference } from '@/src/hooks/use-theme-preference';
import { useReminderToggle } from '@/src/hooks/use-weekly-reminder';

const THEME_PREFERENCES: ThemePreference[] = ['system', 'light', 'dark'];

export function PreferencesCard(): ReactNode {
  const { t } = useTranslation();
  const reminder = useReminderToggle();
  const themePreference = useThemePreference();
  const setThemePreference = useSetThemePreference();
  return (
    <RowCard>
      <ListRow
        leading={<IconTile icon="notifications-outline" tint="blue" />}
        title={t('profile.weeklySparks')}
        subtitle={t('profile.weeklySparksHint')}
        trailing={
          <Switch
            aria-label={t('profile.weeklySparks')}
            value={reminder.isOn}
            onValueChange={(isOn) => reminder.setIsOn(isOn)}
          />
        }
      />
      <Column gap="md" style={{ padding: CARD_PADDING }}>
        <RowContent leading={<IconTile icon="contrast" tint="blue" />} title={t('profile.theme')} />
        <SegmentedControl
          label={t('profile.theme')}
          values={THEME_PREFERENCES}
          selectedValue={themePreference}
          getLabel={(preference) => t(`profile.themes.${preference}`)}
          onChange={setThemePreference}
        />
      </Column>
    </RowCard>
  );
}
