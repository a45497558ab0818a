import type { ReactElement } from 'react';

import { Disc } from './IconDisc';
import { Photo } from './Photo';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  imageUri?: string | null;
  size?: number;
}

/** Prefers capitalised words, so that "Ferme du Noun" gives "FN". */
function getInitials(name: string): string {
  const letters = name.match(/\p{Lu}\p{L}*/gu) ?? name.match(/\p{L}+/gu) ?? [];
  return letters
    .slice(0, 2)
    .map(([initial]) => initial?.toUpperCase())
    .join('');
}

export function Avatar({ name, imageUri, size = 48 }: AvatarProps): ReactElement {
  return (
    <Disc $size={size} $tone="success" aria-hidden>
      {imageUri ? (
        <Photo uri={imageUri} />
      ) : (
        <Text variant={size > 56 ? 'title' : 'bodyStrong'} color="accent" allowFontScaling={false}>
          {getInitials(name)}
        </Text>
      )}
    </Disc>
  );
}
