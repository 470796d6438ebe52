import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { PlatformName } from '@/src/api/types';
import { PLATFORM_NAMES } from '@/src/lib/domain';
import { parseHandle } from '@/src/lib/link-parsing';
import { formatDecimal, formatInteger } from '@/src/lib/number-formatting';
import { parseEngagementRate, parseFollowerCount } from '@/src/lib/number-parsing';
import { formatHandle, type ProfileFormValues } from '@/src/lib/profile-form';

import { PLATFORM_ICONS } from './platform-icons';

function formatFollowerCount(text: string): string | null {
  const followerCount = parseFollowerCount(text);
  return followerCount === null ? null : formatInteger(followerCount);
}

function formatEngagementRate(text: string): string | null {
  const rate = parseEngagementRate(text);
  return rate && formatDecimal(rate);
}

function formatParsedHandle(text: string, platformName: PlatformName): string | null {
  const handle = parseHandle(text, platformName);
  return handle && formatHandle(handle);
}

function PlatformCard({ name, index }: { name: PlatformName; index: number }): ReactNode {
  const { t } = useTranslation();
  const platform = t(`profile.platforms.${name}`);
  const handleKind = name === 'other' ? 'link' : 'handle';
  return (
    <Card>
      <Row>
        <Icon name={PLATFORM_ICONS[name]} />
        <Text variant="bodyStrong">{platform}</Text>
      </Row>
      <Row gap="md" isWrapping style={styles.fields}>
        <Column style={styles.field}>
          <FormTextField<ProfileFormValues>
            name={`platforms.${index}.followers`}
            nextName={`platforms.${index}.handle`}
            label={t('profile.form.followers')}
            aria-label={t('profile.form.followersOf', { platform })}
            requiredMessage={t('profile.form.followersError')}
            invalidMessage={t('profile.form.followersError')}
            formatParsedValue={formatFollowerCount}
            // Unlike a number pad, this keyboard can type "8.2k".
            keyboardType="numbers-and-punctuation"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Column>
        <Column style={styles.field}>
          <FormTextField<ProfileFormValues>
            name={`platforms.${index}.handle`}
            label={t(`profile.form.${handleKind}`)}
            aria-label={t(`profile.form.${handleKind}Of`, { platform })}
            invalidMessage={t(`profile.form.${handleKind}Error`)}
            isHintBelow
            formatParsedValue={(text) => formatParsedHandle(text, name)}
            keyboardType="email-address"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="done"
          />
        </Column>
      </Row>
    </Card>
  );
}

export function AudienceFields(): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray<ProfileFormValues, 'platforms'>({
    name: 'platforms',
  });
  return (
    <>
      <Field label={t('profile.form.platforms')}>
        <Row isWrapping>
          {PLATFORM_NAMES.map((name) => {
            const index = fields.findIndex((field) => field.name === name);
            return (
              <Chip
                key={name}
                role="checkbox"
                icon={PLATFORM_ICONS[name]}
                label={t(`profile.platforms.${name}`)}
                isSelected={index >= 0}
                onPress={() =>
                  index >= 0
                    ? remove(index)
                    : append({ name, followers: '', handle: '' }, { shouldFocus: false })
                }
              />
            );
          })}
        </Row>
      </Field>
      {fields.map((field, index) => (
        <PlatformCard key={field.id} name={field.name} index={index} />
      ))}
      <FormTextField<ProfileFormValues>
        name="engagementRate"
        label={t('profile.form.engagementRate')}
        invalidMessage={t('profile.form.engagementRateError')}
        formatParsedValue={formatEngagementRate}
        keyboardType="decimal-pad"
        returnKeyType="done"
        trailing={<Text color="textMuted">%</Text>}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexBasis: 140 },
});
