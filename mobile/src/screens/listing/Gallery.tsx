import type { Listing } from '@luumo/contract/listings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { Photo } from '../../components/kit/Photo';
import { Touchable } from '../../components/kit/Touchable';
import { PhotoPager } from '../../components/photos/PhotoPager';
import { PhotoViewer } from '../../components/photos/PhotoViewer';
import { resolveApiUrl } from '../../services/httpClient';

const Frame = styled.View`
  aspect-ratio: 4 / 3;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

const Slide = styled(Touchable)`
  flex: 1;
`;

export function Gallery({ photos }: Pick<Listing, 'photos'>): ReactElement {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  return (
    <Frame>
      <PhotoPager
        photos={photos}
        renderPhoto={({ previewUrl }, index) => (
          <Slide
            aria-label={t('listing.photoLabel', { position: index + 1, total: photos.length })}
            onPress={() => setOpenIndex(index)}
          >
            <Photo uri={resolveApiUrl(previewUrl)} />
          </Slide>
        )}
      />
      {openIndex !== null && (
        <PhotoViewer
          photos={photos.map(({ url, previewUrl }) => ({
            uri: resolveApiUrl(url),
            previewUri: resolveApiUrl(previewUrl),
          }))}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Frame>
  );
}
