import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { MissingEntryScreen } from '@/components/pipeline/MissingEntryScreen';
import { Button } from '@/components/ui/Button';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { NavigationHeader } from '@/components/ui/Headers';
import { Row } from '@/components/ui/Layout';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Skeleton } from '@/components/ui/Skeleton';
import { TextField } from '@/components/ui/TextField';
import { getWinColors, WIN_THEME_NAMES, type WinThemeName } from '@/constants/win-graphic';
import type { PipelineEntry } from '@/src/api/types';
import { useEntry } from '@/src/hooks/use-pipeline';
import { useProfile } from '@/src/hooks/use-profile';
import { useExportWinImage } from '@/src/hooks/use-win-image';
import { MAX_LENGTHS } from '@/src/lib/domain';
import { getStageDate } from '@/src/lib/follow-ups';
import { countCodePoints } from '@/src/lib/text';

import { WinPreview } from './WinPreview';

function WinEditor({
  entry,
  creatorName,
}: {
  entry: PipelineEntry;
  creatorName: string;
}): ReactNode {
  const { t } = useTranslation();
  const [themeName, setThemeName] = useState<WinThemeName>('brand');
  const [caption, setCaption] = useState('');
  const cardRef = useRef<View>(null);
  const { exportImage, pendingDestination } = useExportWinImage(cardRef);
  return (
    <Screen
      header={<NavigationHeader isModal title={t('win.title')} />}
      footer={
        <Row gap="md" isWrapping>
          <Button
            isFlexible
            variant="secondary"
            icon="download-outline"
            label={t('common.save')}
            isLoading={pendingDestination === 'photos'}
            onPress={() => exportImage('photos')}
          />
          <Button
            isFlexible
            icon="share-outline"
            label={t('win.share')}
            isLoading={pendingDestination === 'shareSheet'}
            onPress={() => exportImage('shareSheet')}
          />
        </Row>
      }
    >
      <ScrollContent>
        <WinPreview
          cardRef={cardRef}
          creatorName={creatorName}
          brandName={entry.brand.name}
          caption={caption.trim()}
          wonAt={getStageDate(entry)}
          colors={getWinColors(themeName, entry.brand.category)}
        />
        <SegmentedControl
          label={t('win.theme')}
          values={WIN_THEME_NAMES}
          selectedValue={themeName}
          getLabel={(name) => t(`win.themes.${name}`)}
          onChange={setThemeName}
        />
        <TextField
          label={t('win.caption')}
          placeholder={t('win.captionPlaceholder')}
          hint={`${countCodePoints(caption)}/${MAX_LENGTHS.winCaption}`}
          maxCodePoints={MAX_LENGTHS.winCaption}
          value={caption}
          onChangeText={setCaption}
          returnKeyType="done"
        />
      </ScrollContent>
    </Screen>
  );
}

export function WinScreen({ brandId }: { brandId: string }): ReactNode {
  const entry = useEntry(brandId);
  const profileQuery = useProfile();
  if (!entry) return <MissingEntryScreen />;
  if (profileQuery.data)
    return <WinEditor entry={entry} creatorName={profileQuery.data.displayName} />;
  return (
    <FallbackScreen>
      <QueryFallback query={profileQuery} skeleton={<Skeleton height={420} />} />
    </FallbackScreen>
  );
}
