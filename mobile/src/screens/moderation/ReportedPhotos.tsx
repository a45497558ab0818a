import type { ReportedContent } from '@luumo/contract/moderation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { Row } from '../../components/kit/Layout';
import { Photo } from '../../components/kit/Photo';
import { Sheet } from '../../components/kit/Sheet';
import { Touchable } from '../../components/kit/Touchable';
import { getAuthorizationHeader, resolveApiUrl } from '../../services/httpClient';

const Thumbnail = styled(Touchable)`
  width: 72px;
  height: 72px;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radius.field}px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

const Frame = styled.View`
  aspect-ratio: 0.85;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme }) => theme.colors.photoGround};
`;

export function ReportedPhotos({ photos }: Pick<ReportedContent, 'photos'>): ReactElement {
  const { t } = useTranslation();
  const [openPhoto, setOpenPhoto] = useState<{ url: string; label: string }>();
  // A reported photo may be private or illegal, so it is never written to the phone's disk.
  const privateProps = {
    headers: { Authorization: getAuthorizationHeader() ?? '' },
    cachePolicy: 'memory',
  } as const;

  return (
    <Row $gap="xs" $wrap>
      {photos.map(({ url, thumbnailUrl }, index) => {
        const label = t('moderation.photo', { number: index + 1 });
        return (
          <Thumbnail key={url} aria-label={label} onPress={() => setOpenPhoto({ url, label })}>
            <Photo uri={resolveApiUrl(thumbnailUrl)} {...privateProps} />
          </Thumbnail>
        );
      })}
      {openPhoto && (
        <Sheet title={openPhoto.label} onClose={() => setOpenPhoto(undefined)}>
          <Frame>
            <Photo
              uri={resolveApiUrl(openPhoto.url)}
              label={openPhoto.label}
              contentFit="contain"
              {...privateProps}
            />
          </Frame>
        </Sheet>
      )}
    </Row>
  );
}
