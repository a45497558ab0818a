import type { ReportedContent } from '@luumo/contract/moderation';
import { useState, type ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { Photo } from '../../components/kit/Photo';
import { Touchable } from '../../components/kit/Touchable';
import { getAuthorizationHeader, resolveApiUrl } from '../../services/httpClient';

const Frame = styled(Touchable)<{ $isExpanded: boolean }>`
  width: ${({ $isExpanded }) => ($isExpanded ? '100%' : '72px')};
  height: ${({ $isExpanded }) => ($isExpanded ? 360 : 72)}px;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radius.field}px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

interface ReportedPhotoProps {
  photo: ReportedContent['photos'][number];
  label: string;
}

/** A thumbnail that expands when pressed. It may be private, so it is never cached on disk. */
export function ReportedPhoto({ photo, label }: ReportedPhotoProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Frame
      $isExpanded={isExpanded}
      aria-label={label}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      <Photo
        uri={resolveApiUrl(isExpanded ? photo.url : photo.thumbnailUrl)}
        headers={{ Authorization: getAuthorizationHeader() ?? '' }}
        cachePolicy="memory"
        contentFit={isExpanded ? 'contain' : 'cover'}
      />
    </Frame>
  );
}
