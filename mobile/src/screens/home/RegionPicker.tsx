import type { Region } from '@luumo/contract/regions';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';

import { useRegionOptions } from '../../components/form/useRegionOptions';
import { TouchableCard } from '../../components/kit/Card';
import { Icon } from '../../components/kit/Icon';
import { OptionList } from '../../components/kit/OptionList';
import { Sheet } from '../../components/kit/Sheet';
import { Text } from '../../components/kit/Text';
import { NearestTownButton } from '../../components/NearestTownButton';
import { preferencesStore } from '../../services/preferencesStore';

const MIN_WIDTH_WITH_PIN = 360;
/** Above this font scale, a region’s name would break inside a word. */
const MAX_FONT_SCALE = 1.2;

const Pill = styled(TouchableCard)`
  flex-direction: row;
  flex-shrink: 1;
  align-items: center;
  min-height: ${({ theme }) => theme.size.touchTarget}px;
  padding: 0 8px 0 12px;
  border-radius: ${({ theme }) => theme.radius.pill}px;
`;

export function RegionPicker({ region }: { region: Region | undefined }): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const regionOptions = useRegionOptions();
  const [isOpen, setIsOpen] = useState(false);
  const label = regionOptions.find(({ value }) => value === region)?.label ?? t('search.cameroon');

  function selectRegion(homeRegion: Region | 'all'): void {
    setIsOpen(false);
    void preferencesStore.setState({ homeRegion });
  }

  return (
    <>
      <Pill
        $gap="xs"
        aria-label={`${t('common.region')}, ${label}`}
        onPress={() => setIsOpen(true)}
      >
        {width / fontScale >= MIN_WIDTH_WITH_PIN && <Icon icon={MapPin} size={16} />}
        <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {label}
        </Text>
        <Icon icon={ChevronDown} size={16} color="textSecondary" />
      </Pill>
      {isOpen && (
        <Sheet title={t('common.region')} onClose={() => setIsOpen(false)}>
          <NearestTownButton onLocate={(town) => selectRegion(town.region)} />
          <OptionList
            options={[{ value: 'all', label: t('search.allCameroon') }, ...regionOptions]}
            value={region ?? 'all'}
            onChange={selectRegion}
          />
        </Sheet>
      )}
    </>
  );
}
