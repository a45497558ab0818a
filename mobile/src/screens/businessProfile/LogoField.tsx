import Store from 'lucide-react-native/icons/store';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/kit/Button';
import { IconButton } from '../../components/kit/IconButton';
import { Disc, IconDisc } from '../../components/kit/IconDisc';
import { Row } from '../../components/kit/Layout';
import { Photo } from '../../components/kit/Photo';
import { LocalPhoto } from '../../components/photos/LocalPhoto';
import { PhotoSourceSheet } from '../../components/photos/PhotoSourceSheet';
import { resolveApiUrl } from '../../services/httpClient';

interface LogoFieldProps {
  /** A newly picked logo, shown in place of the saved one. */
  photoId: string | undefined;
  savedLogoUrl: string | null | undefined;
  onPicked: (photoId: string) => void;
  onRemove: () => void;
}

const LOGO_SIZE = 64;

export function LogoField({
  photoId,
  savedLogoUrl,
  onPicked,
  onRemove,
}: LogoFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const label = t('profiles.logo');
  const savedLogo = savedLogoUrl ? <Photo uri={resolveApiUrl(savedLogoUrl)} label={label} /> : null;
  const logo = photoId ? <LocalPhoto photoId={photoId} label={label} /> : savedLogo;

  return (
    <Row $gap="sm">
      {logo ? (
        <Disc $size={LOGO_SIZE} $tone="success">
          {logo}
        </Disc>
      ) : (
        <IconDisc icon={Store} size={LOGO_SIZE} />
      )}
      <Button
        label={t(logo ? 'profiles.changeLogo' : 'profiles.addLogo')}
        variant="secondary"
        size="compact"
        isFlexible
        onPress={() => setIsPicking(true)}
      />
      {logo && (
        <IconButton
          icon={Trash}
          variant="plain"
          label={t('profiles.removeLogo')}
          onPress={onRemove}
        />
      )}
      {isPicking && (
        <PhotoSourceSheet
          onPicked={([pickedId]) => onPicked(pickedId)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Row>
  );
}
