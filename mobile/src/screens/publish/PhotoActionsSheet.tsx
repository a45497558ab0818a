import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/kit/Card';
import { MenuRow } from '../../components/kit/MenuRow';
import { Sheet } from '../../components/kit/Sheet';

interface PhotoActionsSheetProps {
  index: number;
  photoCount: number;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function PhotoActionsSheet({
  index,
  photoCount,
  onMove,
  onRemove,
  onClose,
}: PhotoActionsSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('listing.photoLabel', { position: index + 1, total: photoCount })}
      onClose={onClose}
    >
      <Card $padding="none" $gap="none">
        {index > 0 && (
          <MenuRow
            icon={Star}
            label={t('publish.makeCover')}
            trailing={null}
            onPress={() => onMove(0)}
          />
        )}
        {index > 1 && (
          <MenuRow
            icon={ArrowLeft}
            label={t('publish.moveEarlier')}
            trailing={null}
            onPress={() => onMove(index - 1)}
          />
        )}
        {index < photoCount - 1 && (
          <MenuRow
            icon={ArrowRight}
            label={t('publish.moveLater')}
            trailing={null}
            onPress={() => onMove(index + 1)}
          />
        )}
        <MenuRow
          isDestructive
          icon={Trash}
          label={t('publish.remove')}
          trailing={null}
          onPress={onRemove}
        />
      </Card>
    </Sheet>
  );
}
